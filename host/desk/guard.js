import { isLoopback } from "../../protocol/links.js";
import { isLoopbackIp } from "../../server/loopback.js";

// A proxy on this computer makes every visitor a loopback peer, and often rewrites Host as well.
const proxied = ({ headers }) =>
  ["forwarded", "x-forwarded-for", "x-real-ip"].some((name) => name in headers);

const namesThisComputer = ({ headers: { host = "" } }) =>
  isLoopback(host.toLowerCase().replace(/:\d+$/, ""));

function fromOwnPage({ headers, socket, method }) {
  const own = `${socket.encrypted ? "https" : "http"}://${headers.host}`;
  if ("origin" in headers) return headers.origin === own;
  // A browser leaves Origin off a plain GET. A link from elsewhere may still open the page.
  const opensPage = method === "GET" && headers["sec-fetch-dest"] === "document";
  return opensPage || !["cross-site", "same-site"].includes(headers["sec-fetch-site"]);
}

/** The desk edits files and shows where the outputs go, so only its own page, here, may use it. */
export const mayUseDesk = (request) =>
  isLoopbackIp(request.socket.remoteAddress) &&
  !proxied(request) &&
  namesThisComputer(request) &&
  fromOwnPage(request);
