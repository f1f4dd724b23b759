// What the tests of connecting share. They mock react-native-zeroconf with ./zeroconf.
import { cleanup } from "@testing-library/react-native";
import { sleep } from "../../../e2e/support/until";
import { rememberHost } from "../../stores/hosts";
import { resetApp } from "./app";
import { setNetwork } from "./netinfo";
import { mdns } from "./zeroconf";

const running = [];

/** Waits for a server to start, and stops it when the test ends. */
export async function started(starting) {
  running.push(await starting);
  return running.at(-1);
}

/** Puts a server from startNamedServer() among the recent hosts. */
export const saveRecent = (server) =>
  rememberHost({ ...server.about, ...server.endpoint }, "typed");

beforeEach(() => {
  mdns.reset();
  setNetwork("wifi");
  return resetApp();
});

afterEach(async () => {
  cleanup();
  await Promise.all(running.splice(0).map((server) => server.stop()));
  // The scan that has just ended still has its "stop" to emit.
  await sleep(5);
});
