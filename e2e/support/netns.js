// Network namespaces: computers of a test's own, so that multicast and broadcast never leave it.
import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { run } from "./processes.js";

const made = new Set();
process.on("exit", () => {
  for (const name of made) spawnSync("ip", ["netns", "delete", name]);
});

const ip = (...args) => execFileSync("ip", args, { encoding: "utf8" });

/** A computer with only loopback. Needs `needs("root", "ip")`. */
export function createNamespace() {
  const name = `omdc-${randomBytes(6).toString("hex")}`;
  ip("netns", "add", name);
  made.add(name);
  const started = [];
  const namespace = {
    name,
    /** Runs `ip` in it, as in `ip("address", "add", "10.0.0.2/24", "dev", "eth0")`. */
    ip: (...args) => ip("-n", name, ...args),
    /** Starts a program in it, as `run` does. */
    run(command, args, options) {
      started.push(run("ip", ["netns", "exec", name, command, ...args], options));
      return started.at(-1);
    },
    /** Runs a program to its end and gives what it printed. A failure throws. */
    async output(command, args, options) {
      const program = namespace.run(command, args, options);
      if ((await program.exited) !== 0) throw new Error(`${command} failed:\n${program.output()}`);
      return program.output();
    },
    /** Ends what was started in it, and removes it with its adapters. */
    async remove() {
      await Promise.all(started.map((program) => program.stop("SIGKILL")));
      if (made.delete(name)) ip("netns", "delete", name);
    },
  };
  namespace.ip("link", "set", "lo", "up");
  return namespace;
}

/** A cable with no router. Each end is `{ namespace, adapter: "eth0", address: "10.0.0.1/24" }`. */
export function linkNamespaces(one, other) {
  const end = ({ namespace, adapter }) => ["name", adapter, "netns", namespace.name];
  ip("link", "add", ...end(one), "type", "veth", "peer", ...end(other));
  for (const { namespace, adapter, address } of [one, other]) {
    if (address) namespace.ip("address", "add", address, "brd", "+", "dev", adapter);
    namespace.ip("link", "set", adapter, "up");
  }
  // The kernel may take a second to notice the cable, and until then Node does not list the adapter.
  const isUp = ({ namespace, adapter }) =>
    namespace.ip("link", "show", adapter).includes("state UP");
  const giveUpAt = Date.now() + 20_000;
  while (![one, other].every(isUp)) assert.ok(Date.now() < giveUpAt, "The link never came up");
}
