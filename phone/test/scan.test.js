import { act, screen } from "@testing-library/react-native";
import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { Linking, StyleSheet } from "react-native";
import { oscInterface, startHost } from "../../e2e/support/host";
import { freePort } from "../../e2e/support/processes";
import { startNamedServer, startSpecServer } from "../../e2e/support/servers";
import root from "../../scripts/root.cjs";
import useHosts from "../stores/hosts";
import useOverlays from "../stores/overlays";
import { arrivesAt, renderApp } from "./support/app";
import { camera } from "./support/camera";
import { setNetwork } from "./support/netinfo";
import user, { soon } from "./support/user";
import { started } from "./support/venue";
import testNeeding from "./support/testNeeding";

jest.mock("react-native-zeroconf", () => require("./support/zeroconf"));
jest.mock("expo-camera/build/ExpoCameraManager", () => require("./support/camera"));

beforeEach(() => void camera.reset());

async function openScanner() {
  await renderApp("/connect");
  expect(camera.prompts).toBe(0);
  await user.press("Scan QR");
  await soon(() => expect(camera.isOn()).toBe(true));
}

const show = (code) => act(async () => camera.show(code));

test("acceptance check 3: with the camera denied, Scan explains and offers Type address", async () => {
  camera.reset("denied");
  await renderApp("/connect");
  await user.press("Scan QR");
  await user.see(/used only to scan QR codes/);
  expect(camera.isOn()).toBe(false);
  await user.press("Type address");
  await arrivesAt("/address");
});

const withChromium = testNeeding("chromium");

withChromium(
  "acceptance check 4: the host's own QR code opens its controls, each in its place",
  async () => {
    const controls = [
      { id: "wash", kind: "fader", x: 0.05, y: 0.1, w: 0.15, h: 0.8 },
      { id: "pan", kind: "xy", x: 0.3, y: 0.05, w: 0.3, h: 0.5 },
      { id: "go", kind: "button", x: 0.7, y: 0.6, w: 0.25, h: 0.3 },
    ];
    const port = await freePort();
    const interfaces = { first: oscInterface(port, []), show: oscInterface(port, controls) };
    const host = await started(startHost({ interfaces }));
    const reader = path.join(root, "e2e", "connect", "readDeskQr.js");
    const { stdout: code } = await promisify(execFile)(process.execPath, [
      reader,
      host.origin,
      "show",
    ]);

    await openScanner();
    await show(code);
    await user.seeLive();
    expect(camera.isOn()).toBe(false);
    expect(useHosts.getState().hosts).toMatchObject([{ source: "qr", lastInterfaceId: "show" }]);

    const drawn = screen.getAllByTestId(/^control-/);
    expect(drawn.map(({ props }) => props.testID)).toEqual(
      controls.map(({ id }) => `control-${id}`),
    );
    let frame = drawn[0].parent;
    while (typeof frame.type !== "string") frame = frame.parent;
    const panel = StyleSheet.flatten(frame.props.style);
    expect(panel.width / panel.height).toBeCloseTo(1.6, 1);
    controls.forEach(({ x, y, w, h }, index) => {
      const { left, top, width, height } = StyleSheet.flatten(drawn[index].props.style);
      const place = [
        left / panel.width,
        top / panel.height,
        width / panel.width,
        height / panel.height,
      ];
      expect(place).toEqual([x, y, w, h].map((share) => expect.closeTo(share, 2)));
    });
  },
);

test("allowing the camera in the system settings starts it on return", async () => {
  camera.reset("denied");
  await renderApp("/scan");
  await user.press("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  await user.switchApp("background");
  camera.status = "granted";
  await user.switchApp("active");
  await soon(() => expect(camera.isOn()).toBe(true));
  expect(camera.prompts).toBe(1);
});

test("the camera goes off with the screen, and one that cannot start can be retried", async () => {
  await openScanner();
  act(camera.failToStart);
  await user.see("The camera did not start");
  await user.press("Retry");
  expect(camera.isOn()).toBe(true);
  await user.press("Back");
  await arrivesAt("/connect");
  expect(camera.isOn()).toBe(false);
});

test("each other code gets one toast however many frames show it, and scanning goes on", async () => {
  const server = await started(startSpecServer());
  const wrong = [
    "WIFI:S:Stage;T:WPA;P:secret;;",
    server.origin,
    `${server.origin}/i/`,
    `${server.origin}/i/show/more`,
    `${server.origin}/r/plain-http`,
    `127.0.0.1:${server.port}/i/show`,
    `omdc://open?url=${server.origin}/i/show`,
  ];
  await openScanner();
  const toasts = [];
  const stop = useOverlays.subscribe(({ message }) => message && toasts.push(message));
  for (const code of wrong) await show(code);
  stop();
  expect(toasts).toEqual(wrong.map(() => "Not a control-surface code"));
  expect(server.paths).toEqual([]);

  await show(`${server.origin}/i/show`);
  await user.seeLive();
  // Once to try it, and once to play.
  expect(server.paths).toEqual(["/i/show", "/i/show"]);
});

test("a code whose host is down saves nothing, and Retry connects, on cellular too", async () => {
  setNetwork("cellular");
  const port = await freePort();
  await openScanner();
  await show(`http://127.0.0.1:${port}/i/show`);
  await user.see("Cannot reach host");
  expect(useHosts.getState().hosts).toEqual([]);
  await started(startNamedServer("Desk", { port }));
  await user.press("Retry");
  await user.seeLive();
});

test("a remote code is handed to the Remote tab, which asks who is there", async () => {
  const link = `https://localhost:${await freePort()}/r/abc`;
  await openScanner();
  await show(link);
  await arrivesAt("/r/abc");
  await user.see(/sign in/i);
  expect(camera.isOn()).toBe(false);
});
