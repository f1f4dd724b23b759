import { OMDC } from "../../support/host.js";
import { createNamespace, linkNamespaces } from "../../support/netns.js";
import { tempFolder } from "../../support/processes.js";
import { until } from "../../support/until.js";

/** A computer, and a phone on its network, which has no router. All of it goes with `remove()`. */
export function createVenue({
  computerAddress = "192.168.7.2/24",
  phoneAddress = "192.168.7.50/24",
} = {}) {
  const namespaces = [createNamespace()];
  const [computer] = namespaces;

  /** Gives the computer an adapter, and gives the device at its other end. */
  function plugIn(adapter, address, farAddress) {
    const far = createNamespace();
    namespaces.push(far);
    linkNamespaces(
      { namespace: computer, adapter, address },
      { namespace: far, adapter: "wlan0", address: farAddress },
    );
    return far;
  }

  return {
    computer,
    plugIn,
    phone: plugIn("eth0", computerAddress, phoneAddress),
    remove: () => Promise.all(namespaces.map((namespace) => namespace.remove())),
  };
}

/** The real host, on every adapter of a namespace unless `args` say otherwise. */
export async function startHostIn(namespace, { port = 8080, args = [] } = {}) {
  const host = namespace.run(process.execPath, [
    OMDC,
    tempFolder(),
    "--port",
    String(port),
    "--no-open",
    ...args,
  ]);
  await until(() => host.output().includes(`:${port}/`));
  return host;
}

/** Runs a function in a namespace and gives its result. It sees only its arguments and `require`. */
export async function evaluate(namespace, action, ...args) {
  const script = `Promise.resolve((${action})(...${JSON.stringify(args)}))
    .then((result) => process.stdout.write(JSON.stringify(result ?? null), () => process.exit()))`;
  return JSON.parse(await namespace.output(process.execPath, ["-e", script]));
}

export const getJson = (namespace, url) =>
  evaluate(namespace, async (from) => (await fetch(from)).json(), url);
