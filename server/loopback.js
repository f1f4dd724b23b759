import ipaddr from "ipaddr.js";

/** For a socket's address, which may be IPv4 inside IPv6, or missing once the socket has closed. */
export const isLoopbackIp = (address) =>
  ipaddr.isValid(address) && ipaddr.process(address).range() === "loopback";
