// Run inside a network namespace, to do there what a test would do itself.
import dgram from "node:dgram";
import { joinShow } from "./show.js";

const JOBS = {
  /** Each touch is `id=value`. */
  async play(port, ...touches) {
    const phone = await joinShow(port);
    for (const [id, v] of touches.map((touch) => touch.split("="))) await phone.play(id, Number(v));
    phone.close();
  },

  /** Prints `<sender> <hex>` for each packet. */
  listen(port, group, ownAddress) {
    const socket = dgram.createSocket("udp4");
    socket.on("message", (bytes, from) => console.log(from.address, bytes.toString("hex")));
    socket.bind(Number(port), () => {
      if (group) socket.addMembership(group, ownAddress);
      console.log("listening");
    });
  },

  async get(url) {
    console.log(await (await fetch(url)).text());
  },
};

const [job, ...args] = process.argv.slice(2);
await JOBS[job](...args);
