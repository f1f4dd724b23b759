// Parsers for the options that the host's and the relay's commands share.
import { isIP } from "node:net";
import { InvalidArgumentError } from "commander";
import { PORT_RULE, parsePort } from "../protocol/links.js";

export function portOption(text) {
  const port = parsePort(text);
  if (!port) throw new InvalidArgumentError(`${PORT_RULE}.`);
  return port;
}

export function bindOption(text) {
  const address = text.trim().replace(/^localhost$/i, "127.0.0.1");
  if (isIP(address)) return address;
  throw new InvalidArgumentError("Must be an IP address of this computer, like 192.168.1.20.");
}
