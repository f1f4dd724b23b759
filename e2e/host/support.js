import { once } from "node:events";
import { writeFileSync } from "node:fs";
import http from "node:http";
import https from "node:https";
import path from "node:path";
import { generate } from "selfsigned";
import { openClient } from "../support/client.js";
import { oscInterface, startHost } from "../support/host.js";
import { tempFolder } from "../support/processes.js";

export const CONTROLS = [
  { id: "go", kind: "button", x: 0.5, y: 0, w: 0.5, h: 1 },
  { id: "level", kind: "fader", x: 0, y: 0, w: 0.2, h: 1 },
];

/** A host with one interface, "show", that ends with the test. `join()` gives a seated client. */
export async function startShow(t, { port = 9, controls = CONTROLS, ...options } = {}) {
  const host = await startHost({ interfaces: { show: oscInterface(port, controls) }, ...options });
  t.after(() => host.stop());
  host.join = async ({ through = host, at = "/i/show", ...socketOptions } = {}) => {
    const client = await openClient(`ws://127.0.0.1:${through.port}${at}`, socketOptions);
    t.after(client.close);
    client.layout = await client.next("layout");
    return client;
  };
  return host;
}

export const valueIn = ({ controls }, id) => controls.find((control) => control.id === id).value;

/** As fetch, which does not allow a `Host` header, an untidied path or an answer left gzipped. */
export async function request({ port }, path, options = {}) {
  const sent = (options.ca ? https : http).request({
    host: "127.0.0.1",
    port,
    path,
    agent: false,
    ...options,
  });
  const [response] = await once(sent.end(), "response");
  const body = Buffer.concat(await response.toArray());
  return { status: response.statusCode, headers: response.headers, body, text: String(body) };
}

/** A self-signed certificate for that name, as `{ ca, certFile, keyFile }`. */
export async function makeCertificate(name) {
  const pems = await generate([{ name: "commonName", value: name }], {
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames: [{ type: 2, value: name }] }],
  });
  const [certFile, keyFile] = ["cert.pem", "key.pem"].map((file) => path.join(tempFolder(), file));
  writeFileSync(certFile, pems.cert);
  writeFileSync(keyFile, pems.private);
  return { ca: pems.cert, certFile, keyFile };
}
