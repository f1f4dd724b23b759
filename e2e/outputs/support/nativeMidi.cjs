// Preloaded into the host, in place of the MIDI library's compiled half. The ports are the lines of
// the file MIDI_PORTS, and each message is printed as `midi <port>: <hex>`.
const { readFileSync } = require("node:fs");
const path = require("node:path");

const ports = () => readFileSync(process.env.MIDI_PORTS, "utf8").split("\n").filter(Boolean);

class Output {
  getPortCount = () => ports().length;
  getPortName = (index) => ports()[index] ?? "";
  openPort = (index) => (this.port = ports()[index]);
  openVirtualPort = (name) => (this.port = `virtual ${name}`);
  closePort = () => (this.port = undefined);
  destroy = this.closePort;
  sendMessage = (buffer) => console.log(`midi ${this.port}: ${buffer.toString("hex")}`);
}

const library = path.dirname(require.resolve("@julusian/midi/package.json"));
require.cache[path.join(library, "load-native.js")] = { loaded: true, exports: () => ({ Output }) };
