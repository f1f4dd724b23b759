import assert from "node:assert/strict";
import { readFileSync, readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";
import jsQR from "jsqr";
import { openClient } from "../support/client.js";
import { OMDC, omdc } from "../support/host.js";
import { needs } from "../support/needs.js";
import { createNamespace, linkNamespaces } from "../support/netns.js";
import { freePort, run, tempFolder } from "../support/processes.js";
import { startSilence } from "../support/servers.js";
import { until } from "../support/until.js";
import { makeCertificate, request, startShow } from "./support.js";

const LOOPBACK = ["--bind", "127.0.0.1"];
const linux = { skip: process.platform !== "linux" && "uses Linux's environment variables" };

/** Waits for the last line that a starting host prints. */
async function started(t, host) {
  t.after(() => host.stop());
  const [desk, port] = await until(() => /https?:\S+:(\d+)\/desk/.exec(host.output()));
  return { ...host, desk, port: Number(port) };
}

/** Reads the terminal's half blocks as a camera would. */
function scan(output) {
  const rows = output
    .match(/^[█▀▄ ]{20,}$/gm)
    .flatMap((line) => ["█▀", "█▄"].map((lit) => [...line].map((block) => lit.includes(block))));
  const scale = 4;
  const [width, height] = [rows[0].length * scale, rows.length * scale];
  const pixels = Uint8ClampedArray.from({ length: width * height * 4 }, (_, byte) => {
    const [x, y] = [(byte >> 2) % width, (byte >> 2) / width].map((at) => Math.floor(at / scale));
    return rows[y][x] ? 255 : 0;
  });
  return jsQR(pixels, width, height, { inversionAttempts: "dontInvert" }).data;
}

test("a new folder gets the five templates, each with its address, and a QR code", async (t) => {
  const folder = path.join(tempFolder(), "new", "show");
  const host = await started(t, omdc([folder, ...LOOPBACK, "--port", await freePort()]));
  const urls = host.output().match(/http:\S+\/i\/\S+/g);
  const ids = ["drum-pads", "macro-knobs", "mixer", "transport", "xy-pad"];
  assert.deepEqual(
    urls,
    ids.map((id) => `http://127.0.0.1:${host.port}/i/${id}`),
  );
  assert.deepEqual(readdirSync(folder).sort(), [".omdc", ...ids.map((id) => `${id}.json`)]);
  assert.equal(scan(host.output()), urls[0]);
});

test("without a folder it uses the user's own", linux, async (t) => {
  const env = { HOME: tempFolder() };
  await started(t, omdc([...LOOPBACK, "--port", await freePort()], { env }));
  assert.ok(readdirSync(path.join(env.HOME, ".local/share/omdc")).includes("mixer.json"));
});

test(
  "it opens the desk from a terminal, and not from a script or with --no-open",
  linux,
  async (t) => {
    const folder = tempFolder();
    const [browser, opened] = ["browser", "opened"].map((name) => path.join(folder, name));
    writeFileSync(browser, `#!/bin/sh\necho "$1" >> "${opened}"\n`, { mode: 0o755 });
    const terminal = ["--import", "data:text/javascript,process.stdout.isTTY=true"];
    async function start(nodeOptions, ...options) {
      const args = [
        ...nodeOptions,
        OMDC,
        tempFolder(),
        ...LOOPBACK,
        "--port",
        await freePort(),
        ...options,
      ];
      return started(
        t,
        run(process.execPath, args, { env: { PATH: process.env.PATH, BROWSER: browser } }),
      );
    }
    await start([]);
    await start(terminal, "--no-open");
    const { desk } = await start(terminal);
    assert.equal(await until(() => readFileSync(opened, "utf8")), `${desk}\n`);
  },
);

test("https is served under the certificate's name, which the QR code holds", async (t) => {
  const { ca, certFile, keyFile } = await makeCertificate("desk.venue.test");
  const host = await startShow(t, { args: ["--tls-cert", certFile, "--tls-key", keyFile] });
  await until(() => host.output().includes("/desk\n"));
  assert.equal(scan(host.output()), `https://desk.venue.test:${host.port}/i/show`);
  const options = { ca, servername: "desk.venue.test", headers: { host: "desk.venue.test" } };
  assert.equal((await request(host, "/api/host", options)).status, 200);
  const phone = await openClient(`wss://127.0.0.1:${host.port}/i/show`, options);
  phone.touch("level", 1);
  assert.equal((await phone.next("set")).v, 1);
});

test("the show goes on when whatever read its output has gone", async (t) => {
  const host = await startShow(t);
  const phone = await host.join();
  for (const stream of [host.child.stdout, host.child.stderr]) stream.destroy();
  for (const title of ["Two", "Three"]) {
    host.write("show", { title, controls: [] });
    await phone.next("layout", (layout) => layout.title === title);
  }
});

describe("it stops with one line that names the cause, for", () => {
  async function refuses(args, message) {
    const host = omdc([...LOOPBACK, ...args]);
    assert.equal(await host.exited, 1);
    assert.match(host.output(), new RegExp(`^error: .*${message.source}.*\\n(?!\\s+at )`, "m"));
  }
  const cases = {
    "a port out of range": [["--port", "70000"], /--port.* from 1 to 65535/],
    "a bind that is no address": [["--bind", "wifi"], /--bind.*Must be an IP address/],
    "an empty name": [["--name", " "], /--name.*Must have 1 to 63/],
    "a pattern as an allowed host": [["--allow-host", "*"], /--allow-host.*Must be an address/],
    "an unknown option": [["--prot", "1"], /unknown option '--prot'/],
    "a certificate without its key": [["--tls-cert", OMDC], /must be given together/],
    "a missing certificate": [["--tls-cert", "nil.pem", "--tls-key", OMDC], /cannot read nil.pem/],
    "a file that is no certificate": [["--tls-cert", OMDC, "--tls-key", OMDC], /not a certificate/],
  };
  for (const [what, [args, message]] of Object.entries(cases)) {
    test(what, () => refuses([tempFolder(), ...args], message));
  }

  test("a file in place of the folder", () => refuses([OMDC], /it is a file/));

  test("another certificate's key", async () => {
    const [one, other] = await Promise.all(["a.test", "b.test"].map(makeCertificate));
    const args = [tempFolder(), "--tls-cert", one.certFile, "--tls-key", other.keyFile];
    await refuses(args, /is not the key of the certificate/);
  });

  test("a --port that is taken", async (t) => {
    const other = await startSilence();
    t.after(other.stop);
    await refuses([tempFolder(), "--port", other.port], new RegExp(`Port ${other.port} is taken`));
  });

  test("a folder that another host runs on, by any path", async (t) => {
    const host = await startShow(t);
    const args = [path.join(host.folder, ".omdc") + `${path.sep}..`, "--port", await freePort()];
    await refuses(args, new RegExp(`already running on .* Its desk is at ${host.origin}/desk`));
  });
});

describe("on a computer of its own", needs("root", "ip"), () => {
  function computer(t) {
    const [namespace, phone] = [createNamespace(), createNamespace()];
    t.after(() => Promise.all([namespace.remove(), phone.remove()]));
    linkNamespaces(
      { namespace, adapter: "eth0", address: "192.168.77.1/24" },
      { namespace: phone, adapter: "eth0", address: "192.168.77.2/24" },
    );
    const script =
      "fetch(process.argv[1]).then((it) => console.log(it.status), () => console.log(0))";
    const statusFrom = (from) => async (url) =>
      Number(await from.output(process.execPath, ["-e", script, url]));
    return {
      start: (...args) => namespace.run(process.execPath, [OMDC, ...args, "--no-discovery"]),
      local: statusFrom(namespace),
      remote: statusFrom(phone),
    };
  }

  test("port 8080 is taken: the host takes the next free port, says so, and keeps it", async (t) => {
    const { start } = computer(t);
    const other = await started(t, start(tempFolder(), ...LOOPBACK));
    assert.equal(other.port, 8080);
    const folder = tempFolder();
    const moved = await started(t, start(folder));
    assert.match(moved.output(), /Port 8080 is taken, so this host uses 8081/);
    await Promise.all([other.stop(), moved.stop()]);
    await (await started(t, start(folder, "--port", "9999"))).stop();
    const again = await started(t, start(folder));
    assert.equal(again.port, 8081);
    assert.doesNotMatch(again.output(), /is taken/);
  });

  test("bound to one adapter, it serves phones there and the desk on loopback only", async (t) => {
    const { start, local, remote } = computer(t);
    const { desk } = await started(t, start(tempFolder(), "--bind", "192.168.77.1"));
    assert.equal(desk, "http://127.0.0.1:8080/desk");
    assert.equal(await local(`${desk}/api/overview`), 200);
    assert.equal(await remote("http://192.168.77.1:8080/api/host"), 200);
    assert.equal(await remote("http://192.168.77.1:8080/desk"), 403);
  });

  test("an address that the computer does not have is named", async (t) => {
    const host = computer(t).start(tempFolder(), "--bind", "192.168.77.9");
    assert.equal(await host.exited, 1);
    assert.match(host.output(), /192.168.77.9 is not an address of this computer/);
  });
});
