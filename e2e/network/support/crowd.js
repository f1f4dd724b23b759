// Many hosts in one process: the real discovery, in front of a server that has only /api/host.
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { startDiscovery } from "../../../host/network/discovery.js";

for (let index = 0; index < Number(process.argv[2]); index++) {
  const about = { id: randomUUID(), name: `Desk ${index}`, version: "2.2.0", interfaces: [] };
  const server = http.createServer((_, response) => response.end(JSON.stringify(about))).listen(0);
  await once(server, "listening");
  startDiscovery(
    { ...about, port: server.address().port, tlsNames: [], log: console },
    { enabled: true },
  );
}
console.log("ready");
