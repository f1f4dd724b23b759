import { spawn } from "node:child_process";
import { randomInt } from "node:crypto";
import dgram from "node:dgram";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import net from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

const running = new Set();
const folders = [];
process.on("exit", () => {
  for (const child of running) child.kill("SIGKILL");
  for (const folder of folders) rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
});

/** A new folder that goes when the test process ends. */
export function tempFolder() {
  folders.push(mkdtempSync(path.join(tmpdir(), "omdc-")));
  return folders.at(-1);
}

/** Starts a program. `output()` is all that it has printed, and `exited` gives its exit code. */
export function run(command, args, options) {
  const child = spawn(command, args, options);
  let text = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (chunk) => (text += chunk));
  }
  running.add(child);
  const exited = once(child, "close").then(([code]) => {
    running.delete(child);
    return code;
  });
  return {
    child,
    exited,
    output: () => text,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
}

/**
 * A loopback port that is free for TCP and UDP. It lies below the range that the system hands to
 * outgoing connections, so it stays free while a test restarts its server.
 */
export async function freePort() {
  const port = randomInt(12_000, 32_000);
  const sockets = [
    net.createServer().listen(port, "127.0.0.1"),
    dgram.createSocket("udp4").bind(port, "127.0.0.1"),
  ];
  const tries = await Promise.allSettled(sockets.map((socket) => once(socket, "listening")));
  await Promise.all(sockets.map((socket) => new Promise((done) => socket.close(done))));
  return tries.every(({ status }) => status === "fulfilled") ? port : freePort();
}
