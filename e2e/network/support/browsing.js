// The app's native discovery, as a program. It prints its list, and the time, at each change.
import { browse } from "../../../phone/utils/discovery/browse.js";

const hosts = new Map();
const errors = [];

// Node loads its fetch on first use, which a phone does not have to.
await fetch("data:,");
const start = performance.now();

function print() {
  const ms = performance.now() - start;
  console.log(JSON.stringify({ ms, hosts: [...hosts.values()], errors }));
}

browse({
  onFound: (host) => (hosts.set(host.id, host), print()),
  onGone: (id) => (hosts.delete(id), print()),
  onError: (message) => (errors.push(message), print()),
});
print();
