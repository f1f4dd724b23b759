import assert from "node:assert/strict";
import os from "node:os";
import { afterEach, mock, test } from "node:test";
import { discoverableAddresses, reachableAddresses } from "./addresses.js";
import { systemEntries } from "./systemEntries.js";

const NO_MAC = "00:00:00:00:00:00";
const MASKS = { 8: "255.0.0.0", 16: "255.255.0.0", 24: "255.255.255.0", 32: "255.255.255.255" };

/** Each adapter is `[name, cidr, mac]`. All have an IPv6 address too, and there is loopback. */
function computerWith(...adapters) {
  const entries = [["lo", "127.0.0.1/8", NO_MAC], ...adapters].map(
    ([name, cidr, mac = "3c:22:fb:01:02:03"]) => {
      const [address, bits] = cidr.split("/");
      const shared = { mac, internal: name === "lo" };
      const v6 = { ...shared, family: "IPv6", address: "fe80::1", cidr: "fe80::1/64" };
      return [name, [v6, { ...shared, family: "IPv4", address, cidr, netmask: MASKS[bits] }]];
    },
  );
  mock.method(os, "networkInterfaces", () => Object.fromEntries(entries));
}
afterEach(() => mock.restoreAll());

const discoverable = (bind) => discoverableAddresses(bind, systemEntries());
const adaptersOf = (list) => list.map(({ adapter }) => adapter);

const COMPUTERS = {
  "a Mac with a VPN and virtual machines": [
    ["en0", "192.168.1.20/24"],
    ["utun4", "10.8.0.2/24", NO_MAC],
    ["bridge100", "192.168.64.1/24"],
    ["vmnet8", "172.16.5.1/24"],
    ["feth4089", "10.147.17.5/24"],
  ],
  "Windows with WSL, VPNs, and adapters that are only called Ethernet": [
    ["WLAN", "192.168.1.20/24"],
    ["vEthernet (WSL (Hyper-V firewall))", "172.22.0.1/16"],
    ["Ethernet 2", "192.168.56.1/24", "0a:00:27:00:00:0c"],
    ["Ethernet 3", "10.20.0.9/24", "00:05:9a:3c:7a:00"],
    ["Tailscale", "100.101.1.2/32", NO_MAC],
    ["Büro", "10.6.0.2/24", NO_MAC],
    ["VMware Network Adapter VMnet1", "192.168.153.1/24"],
  ],
  "Windows whose only cable belongs to a Hyper-V switch": [
    ["vEthernet (External)", "192.168.1.20/24"],
    ["vEthernet (Default Switch)", "172.22.0.1/16"],
  ],
  "Linux with Docker, libvirt and WireGuard": [
    ["enp3s0", "192.168.1.20/24"],
    ["docker0", "172.17.0.1/16"],
    ["br-0a1b2c3d4e5f", "172.18.0.1/16"],
    ["virbr0", "192.168.122.1/24"],
    ["wg0", "10.0.0.2/24", NO_MAC],
  ],
  "Wi-Fi beside a cable": [
    ["wlp2s0", "192.168.1.20/24"],
    ["eth0", "192.168.0.5/24"],
  ],
  "a lighting network and a Dante network beside the house network": [
    ["en7", "192.168.1.20/24"],
    ["en4", "2.0.0.10/8"],
    ["en5", "10.0.0.10/8"],
    ["en6", "169.254.7.7/16"],
  ],
  "a cable with no router, and Docker": [
    ["eth0", "169.254.7.7/16"],
    ["docker0", "172.17.0.1/16"],
  ],
};

for (const [situation, [likeliest, ...others]] of Object.entries(COMPUTERS)) {
  test(`${situation}: ${likeliest[0]} comes first, and every address is listed`, () => {
    computerWith(...others, likeliest);
    const list = reachableAddresses("0.0.0.0");
    assert.deepEqual(list[0], { adapter: likeliest[0], address: likeliest[1].split("/")[0] });
    assert.equal(list.length, others.length + 1);
  });
}

test("mDNS keeps out of a VPN, unless the host is bound to it", () => {
  computerWith(["tun0", "10.8.0.2/24", NO_MAC], ["eth0", "192.168.1.20/24"]);
  assert.deepEqual(adaptersOf(discoverable()), ["eth0"]);
  assert.deepEqual(adaptersOf(discoverable("10.8.0.2")), ["tun0"]);
});

test("a bound host has that address only, and on loopback nowhere to advertise", () => {
  computerWith(["eth0", "192.168.1.20/24"], ["eth1", "2.0.0.1/8"]);
  assert.deepEqual(reachableAddresses("2.0.0.1"), [{ address: "2.0.0.1", adapter: "eth1" }]);
  const loopbacks = { "127.0.0.1": "127.0.0.1", localhost: "localhost", "::1": "[::1]" };
  for (const [bind, address] of Object.entries(loopbacks)) {
    assert.deepEqual(reachableAddresses(bind), [{ address, adapter: "this computer only" }]);
    assert.deepEqual(discoverable(bind), []);
  }
});

test("with no network, or no leave to list adapters, the address is loopback", () => {
  computerWith();
  assert.equal(reachableAddresses("::")[0].address, "127.0.0.1");
  os.networkInterfaces.mock.mockImplementation(() => assert.fail("EACCES"));
  assert.equal(reachableAddresses()[0].address, "127.0.0.1");
});
