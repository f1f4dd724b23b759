import NetInfo from "@react-native-community/netinfo";
import { act, screen } from "@testing-library/react-native";
import net from "node:net";
import { oscInterface, startHost } from "../../e2e/support/host";
import { walkLocalScreens, walkOnboarding } from "../../e2e/support/localWalk";
import { freePort } from "../../e2e/support/processes";
import { SPEC_CONTROLS } from "../../e2e/support/servers";
import usePreferences from "../stores/preferences";
import { everyRoute, renderApp } from "./support/app";
import { camera } from "./support/camera";
import user, { soon } from "./support/user";
import { started } from "./support/venue";
import { advertise } from "./support/zeroconf";

jest.mock("react-native-zeroconf", () => require("./support/zeroconf"));
jest.mock("expo-camera/build/ExpoCameraManager", () => require("./support/camera"));

/** Notes every connection that anything in the app tries, and lets only those to `allowed` out. */
function guardNetwork(allowed) {
  const tried = new Set();
  const { connect } = net.Socket.prototype;
  const spy = jest.spyOn(net.Socket.prototype, "connect").mockImplementation(function (...args) {
    const [{ host, port }] = args.flat();
    tried.add(`${host}:${port}`);
    if (`${host}:${port}` !== allowed) throw new Error("Not a known host");
    return connect.apply(this, args);
  });
  global.XMLHttpRequest = class {
    open = (_, url) => tried.add(url);
  };
  return { tried, stop: () => spy.mockRestore() };
}

test("no local screen mentions an account, or talks to anything but a known host", async () => {
  const oscPort = await freePort();
  const host = await started(
    startHost({ interfaces: { show: oscInterface(oscPort, SPEC_CONTROLS) } }),
  );
  advertise(host);
  const { tried } = await started(guardNetwork(`127.0.0.1:${host.port}`));
  usePreferences.setState({ onboarded: false });
  const app = await renderApp("/");

  const visited = new Set();
  const walker = {
    ...user,
    readScreen() {
      visited.add(app.getPathname());
      // The system would fetch a picture from the web itself, unseen by the guard.
      expect(
        JSON.stringify(screen.UNSAFE_root.findAllByType("Image").map(({ props }) => props.source)),
      ).not.toMatch(/https?:/);
      return user.readScreen();
    },
  };
  await walkOnboarding(walker);
  await walkLocalScreens(walker, { host, oscPort });
  await user.press("Scan QR");
  await soon(() => expect(camera.isOn()).toBe(true));
  await act(async () => camera.show(`${host.origin}/i/missing`));
  await user.see("Cannot open this interface");
  expect(walker.readScreen()).not.toMatch(/account/i);

  expect([...tried]).toEqual([`127.0.0.1:${host.port}`]);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  const local = everyRoute().filter((route) => !/^\/(remote|r\/.*|)$/.test(route));
  expect([...visited].sort()).toEqual(local);
}, 180_000);
