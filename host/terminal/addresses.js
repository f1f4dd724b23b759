import { renderUnicodeCompact } from "uqr";
import { interfaceUrl } from "../../protocol/links.js";
import { reachableAddresses } from "../network/addresses.js";
import { phoneAddresses } from "../web/phoneAddresses.js";

function table(rows) {
  const width = Math.min(32, Math.max(...rows.map(([name]) => name.length)));
  return rows.map(([name, url]) => `  ${name.padEnd(width)}  ${url}`).join("\n");
}

/** Prints each interface at the likeliest address, the other addresses, and a QR code. */
export function printAddresses(host) {
  const { log, port, secure } = host;
  const [best, ...others] = phoneAddresses(host, reachableAddresses(host.bind));
  const url = ({ address }, { id }) => interfaceUrl({ address, port, secure }, id);
  const interfaces = host.library.list().filter(({ definition }) => definition);
  const [first] = interfaces;
  const lines = [];
  if (first) {
    lines.push(
      `\nOpen on a phone (${best.adapter}):`,
      table(interfaces.map((it) => [it.title, url(best, it)])),
    );
    if (others.length) {
      lines.push(
        "\nIf the phone is on another network:",
        table(others.map((it) => [it.adapter, url(it, first)])),
      );
    }
    log.info(`${lines.join("\n")}\n\nScan to open ${first.title}:`);
    log.picture(renderUnicodeCompact(url(best, first), { border: 2 }));
  } else log.info("\nThere is no interface to open yet.");
  log.info(`\nQR codes and designer: ${host.deskUrl}`);
}
