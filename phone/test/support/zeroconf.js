// react-native-zeroconf's own JavaScript over a double of its native half, with no multicast:
// jest.mock("react-native-zeroconf", () => require("./support/zeroconf"));
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import createNativeZeroconf from "./zeroconfNative";

/** `learn`, `lose`, `fail`, `reset` and `isScanning`. */
export const mdns = createNativeZeroconf({
  emit: (event, body) => DeviceEventEmitter.emit(event, body),
  os: () => Platform.OS,
});

/**
 * Puts a host that listens on this loopback port into the system's cache, where it stays when the
 * host dies. `service` overrides what is said of it. Gives the function that says goodbye.
 */
export function advertise({ port }, service) {
  const name = service?.name ?? `Desk ${port}`;
  mdns.learn({ name, port, host: "localhost", addresses: ["127.0.0.1"], txt: {}, ...service });
  return () => mdns.lose(name);
}

NativeModules.RNZeroconf = mdns.native;
export default jest.requireActual("react-native-zeroconf").default;
