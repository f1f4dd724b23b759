import ipaddr from "ipaddr.js";
import { parseServer } from "../protocol/remote.js";
import { isLoopbackIp } from "../server/loopback.js";
import { Refusal } from "../server/refusal.js";

/** One IPv6 subscriber has a whole /64 to pick addresses from. */
function networkOf(address) {
  const ip = ipaddr.process(address);
  return ip.kind() === "ipv6" ? ip.parts.slice(0, 4).join(":") : ip.toString();
}

// A proxy adds to the end of such a header. What comes before was written by the caller.
const lastOf = (header) => header?.split(",").at(-1).trim();

/**
 * Who is calling: `{ network, origin }`, where `origin` is the relay's own as the world sees it.
 * Only a proxy on this computer is believed about that. Refuses a call that came as plain http.
 */
export function describeCaller({ socket, headers }, publicUrl) {
  const peer = socket.remoteAddress;
  const forwarded = isLoopbackIp(peer) ? headers : {};
  const client = lastOf(forwarded["x-forwarded-for"]) ?? "";
  const address = ipaddr.isValid(client) ? client : peer;
  const scheme = lastOf(forwarded["x-forwarded-proto"]);
  const secure = scheme ? /^(https|wss)$/i.test(scheme) : socket.encrypted;
  const refusal = () => new Refusal("This relay does not take plain http. Use https.", 403);
  if (scheme && !secure) throw refusal();
  const origin = publicUrl ?? parseServer(`http${secure ? "s" : ""}://${headers.host}`).origin;
  if (!origin) throw refusal();
  return { network: networkOf(address), origin };
}

export const bearerOf = ({ headers }) => /^Bearer (\S+)$/i.exec(headers.authorization)?.[1] ?? "";
