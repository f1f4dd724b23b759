import { X509Certificate, createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";
import { Refusal } from "./refusal.js";

function readPem(option, file, what, parse) {
  let pem;
  try {
    pem = readFileSync(file, "utf8");
  } catch ({ code }) {
    throw new Refusal(`${option}: cannot read ${file} (${code}).`);
  }
  try {
    return [pem, parse(pem)];
  } catch {
    throw new Refusal(`${option}: ${file} is not ${what} in PEM format.`);
  }
}

/**
 * Reads `--tls-cert` and `--tls-key`. Gives undefined without them, or else `{ cert, key,
 * certificate, names }`, where `names` are the certificate's DNS names and IPv4 addresses.
 */
export function readTls({ tlsCert, tlsKey }) {
  if (!tlsCert && !tlsKey) return undefined;
  if (!tlsCert || !tlsKey) throw new Refusal("--tls-cert and --tls-key must be given together.");
  const toCertificate = (pem) => new X509Certificate(pem);
  const [cert, certificate] = readPem("--tls-cert", tlsCert, "a certificate", toCertificate);
  const [key, privateKey] = readPem("--tls-key", tlsKey, "an unencrypted key", createPrivateKey);
  if (!certificate.checkPrivateKey(privateKey)) {
    throw new Refusal(`--tls-key: ${tlsKey} is not the key of the certificate in ${tlsCert}.`);
  }
  const names = (certificate.subjectAltName ?? "")
    .split(", ")
    .flatMap((entry) => /^(?:DNS|IP Address):([\w.-]+)$/.exec(entry)?.[1].toLowerCase() ?? []);
  return { cert, key, certificate, names };
}
