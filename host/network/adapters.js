// The system does not say what an adapter is for, so its name, maker and address have to.
import ipaddr from "ipaddr.js";

const VPN_NAME =
  /^(utun|tun|tap|ppp|ipsec|wg|zt|feth|ham|gpd|cscotun|nebula)|vpn|tailscale|wireguard|zerotier|hamachi|nordlynx|mullvad|proton|cloudflare|anyconnect|globalprotect|forti|zscaler/i;
const VIRTUAL_NAME =
  /^(docker|br-[\da-f]{12}|virbr|lx[cd]br|incusbr|mpqemubr|cni|flannel|podman|kube|cali|dummy|vmnet|vmenet|vnic|vboxnet|bridge\d|awdl|llw)|^vEthernet \((WSL|Default|nat|Docker|Internal)|vmware|virtualbox|loopback|bluetooth/i;
const WIRELESS_NAME = /^wl|wi-?fi|wireless/i;

// Windows calls these "Ethernet 2" and the like: Cisco, GlobalProtect, Fortinet, TAP and Hamachi,
// then the computer's end of VirtualBox and VMware.
const VPN_MAC = /^(00:05:9a|02:50:41|00:09:0f|00:ff|7a:79):/;
const VIRTUAL_MAC = /^(0a:00:27|00:50:56:c0):/;

// Some sandboxes give a real adapter no hardware address; otherwise only a tunnel has none.
const isTunnel = ({ adapter, mac }) =>
  mac === "00:00:00:00:00:00" && !/^(en|eth\d|wl)/.test(adapter);

/** "real", "virtual" (containers and virtual machines) or "vpn". */
export function kindOf(entry) {
  if (VPN_NAME.test(entry.adapter) || VPN_MAC.test(entry.mac) || isTunnel(entry)) return "vpn";
  return VIRTUAL_NAME.test(entry.adapter) || VIRTUAL_MAC.test(entry.mac) ? "virtual" : "real";
}

function rangeRank({ address, netmask }) {
  const range = ipaddr.parse(address).range();
  if (range === "linkLocal") return 2;
  // 2.x.x.x and 10.x.x.x with this mask are the Art-Net convention: a lighting network.
  return range === "private" && netmask !== "255.0.0.0" ? 0 : 1;
}

const rank = (entry) =>
  ["real", "virtual", "vpn"].indexOf(kindOf(entry)) * 100 +
  rangeRank(entry) * 10 +
  (WIRELESS_NAME.test(entry.adapter) ? 0 : 1);

/** Sorts the address that a phone most likely reaches to the front. Equals keep the system's order. */
export const byLikelihood = (one, other) => rank(one) - rank(other);

export const sharesSubnet = ({ cidr }, address) =>
  Boolean(cidr) &&
  ipaddr.IPv4.isValidFourPartDecimal(address) &&
  ipaddr.IPv4.parse(address).match(ipaddr.IPv4.parseCIDR(cidr));
