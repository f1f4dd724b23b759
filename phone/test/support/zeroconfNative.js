// The native half of react-native-zeroconf, with the habits of its Java and Objective-C: one scan,
// which never ends by itself; a late "stop" after a rescan; each service resolved once per scan;
// one address on Android; a dot after the host name and TXT read as ASCII on iOS.

function shape(os, { name, host, port, addresses, txt }) {
  if (os === "android") {
    const [first] = addresses;
    return { name, port, txt, ...(first && { host: first, addresses: [first] }) };
  }
  const ascii = Object.entries(txt).map(([key, text]) => [
    key,
    Buffer.from(text).toString("latin1"),
  ]);
  return { name, port, addresses, host: host && `${host}.`, txt: Object.fromEntries(ascii) };
}

/**
 * `emit(event, body)` is the device's event emitter, and `os()` gives "ios" or "android". The
 * system's cache is filled with `learn(service)` and emptied with `lose(name)`, by a test or by
 * real mDNS, which `onScan` tells when to ask. A service without a port never resolves.
 */
export default function createNativeZeroconf({ emit, os, onScan }) {
  const cache = new Map();
  const later = (event, body) => setTimeout(() => emit(`RNZeroconf${event}`, body));
  let reported = null;
  let fault = null;

  function report(service) {
    if (!reported || reported.has(service.name)) return;
    reported.add(service.name);
    later("Found", { name: service.name });
    if (service.port) later("Resolved", shape(os(), service));
  }

  const native = {
    scan(type, protocol, domain) {
      if (fault === "hang") return;
      if (fault) return void later("Error", fault);
      later("Start");
      native.stop();
      reported = new Set();
      if (`_${type}._${protocol}.${domain}` !== "_omdc._tcp.local.") return;
      cache.forEach(report);
      onScan?.();
    },
    stop() {
      if (reported) later("Stop");
      reported = null;
    },
  };

  return {
    native,
    isScanning: () => Boolean(reported),
    learn(service) {
      cache.set(service.name, service);
      report(service);
    },
    lose(name) {
      cache.delete(name);
      if (reported?.delete(name)) later("Remove", { name });
    },
    /** From now on a scan reports this error, or with "hang" nothing at all. */
    fail: (how) => void (fault = how),
    reset() {
      cache.clear();
      fault = null;
    },
  };
}
