// As much of React Native as react-native-zeroconf needs, with a native half that does real mDNS.
// It decodes records by itself, so that it shares no mistake with the host.
import { EventEmitter } from "node:events";
import os from "node:os";
import multicastDns from "multicast-dns";
import createNativeZeroconf from "../../../phone/test/support/zeroconfNative.js";

const SERVICE = "_omdc._tcp.local";
const events = new EventEmitter();
const [{ address }] = os.networkInterfaces().wlan0;
const mdns = multicastDns({ interface: address, bind: "0.0.0.0" });

export const Platform = { OS: process.env.PHONE_OS };
export const DeviceEventEmitter = { addListener: (name, listener) => events.on(name, listener) };

const system = createNativeZeroconf({
  emit: (name, body) => events.emit(name, body),
  os: () => Platform.OS,
  onScan: () => mdns.query(SERVICE, "PTR"),
});
export const NativeModules = { RNZeroconf: system.native };

mdns.on("response", ({ answers, additionals }) => {
  const all = (type, name) =>
    [...answers, ...additionals].filter((r) => r.type === type && r.name === name);
  for (const { data: instance, ttl } of all("PTR", SERVICE)) {
    const name = instance.slice(0, -SERVICE.length - 1);
    const { target, port } = all("SRV", instance)[0].data;
    const txt = Object.fromEntries(all("TXT", instance)[0].data.map((t) => String(t).split("=")));
    // Android's one address is often an IPv6 one, which is the case that needs the TXT record.
    const addresses = ["fe80::1%wlan0", ...all("A", target).map(({ data }) => data)];
    if (ttl) system.learn({ name, host: target, port, addresses, txt });
    else system.lose(name);
  }
});
