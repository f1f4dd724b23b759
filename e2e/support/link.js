import { once } from "node:events";
import net from "node:net";

/**
 * A TCP link to a loopback port that can go wrong. `freeze()` holds everything, closes too, until
 * `thaw()` delivers it late; `delay(ms)` slows each direction; `cut()` resets every connection.
 */
export async function startLink(targetPort) {
  const sockets = new Set();
  const queue = [];
  let frozen = false;
  let delayMs = 0;
  let timer;

  function pump() {
    clearTimeout(timer);
    while (!frozen && queue.length) {
      const wait = queue[0].due - performance.now();
      if (wait > 0) {
        timer = setTimeout(pump, wait);
        return;
      }
      queue.shift().deliver();
    }
  }

  function carry(deliver) {
    queue.push({ due: performance.now() + delayMs, deliver });
    pump();
  }

  function join(from, to) {
    sockets.add(from.setNoDelay());
    from.on("data", (chunk) => carry(() => to.writable && to.write(chunk)));
    from.on("error", () => {});
    from.on("close", () => {
      sockets.delete(from);
      carry(() => to.end());
    });
  }

  const server = net.createServer((phoneSide) => {
    const hostSide = net.connect(targetPort, "127.0.0.1");
    join(phoneSide, hostSide);
    join(hostSide, phoneSide);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address();

  function cut() {
    queue.length = 0;
    for (const socket of sockets) socket.destroy();
  }

  return {
    port,
    endpoint: { address: "127.0.0.1", port, secure: false },
    cut,
    delay: (ms) => void (delayMs = ms),
    freeze: () => void (frozen = true),
    thaw() {
      frozen = false;
      pump();
    },
    stop() {
      frozen = true;
      clearTimeout(timer);
      cut();
      return new Promise((done) => server.close(done));
    },
  };
}
