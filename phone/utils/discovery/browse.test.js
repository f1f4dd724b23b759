import { Platform } from "react-native";
import { advertise, mdns } from "../../test/support/zeroconf";
import { browse, canBrowse } from "./browse";

jest.mock("react-native-zeroconf", () => require("../../test/support/zeroconf"));

// Time is the subject here, so the network is a table: an origin's answer, or SILENT. Others refuse.
const SILENT = Symbol("silent");
const DESK = "http://127.0.0.1:8080";
let servers;
let stops;

const about = (id, name = "Desk") => ({ id, name, version: "2.2.0", interfaces: [] });
const pass = (ms = 10) => jest.advanceTimersByTimeAsync(ms);

function look() {
  const hosts = new Map();
  const errors = [];
  const stop = browse({
    onFound: (host) => hosts.set(host.id, host),
    onGone: (id) => hosts.delete(id),
    onError: (message) => errors.push(message),
  });
  stops.push(stop);
  const list = () => [...hosts.values()].map(({ id, address, port }) => `${id} ${address}:${port}`);
  return { hosts, errors, list, stop };
}

beforeEach(() => {
  jest.useFakeTimers();
  servers = { [DESK]: about("a") };
  stops = [];
  jest.spyOn(global, "fetch").mockImplementation(async (url, { signal }) => {
    const answer = servers[url.replace("/api/host", "")];
    if (answer === SILENT) await new Promise((done) => signal.addEventListener("abort", done));
    if (!answer || answer === SILENT) throw new TypeError("Network request failed");
    return { json: async () => answer };
  });
});
afterEach(async () => {
  stops.forEach((stop) => stop());
  await pass();
  mdns.reset();
  jest.restoreAllMocks();
});

test("only Wi-Fi and Ethernet are searched", () => {
  const types = ["wifi", "ethernet", "cellular", "none", "unknown", undefined];
  expect(types.filter(canBrowse)).toEqual(["wifi", "ethernet"]);
});

describe.each(["ios", "android"])("on %s", (os) => {
  beforeEach(() => jest.replaceProperty(Platform, "OS", os));

  test("a host is listed as it describes itself, over https if it says so", async () => {
    servers = { "https://127.0.0.1:8080": about("a", "Régie") };
    advertise({ port: 8080 }, { txt: { id: "a", name: "R%C3%A9gie", tls: "1" } });
    const { hosts } = look();
    await pass();
    expect(hosts.get("a")).toEqual({
      ...about("a", "Régie"),
      address: "127.0.0.1",
      port: 8080,
      secure: true,
    });
  });

  test("given only IPv6, it uses the addresses in the TXT record, and the one that answers", async () => {
    servers["http://127.0.0.9:8080"] = SILENT;
    const txt = { addresses: "127.0.0.9%2C127.0.0.1" };
    advertise({ port: 8080 }, { addresses: ["fe80::1%wlan0"], txt });
    const { list, errors } = look();
    await pass();
    expect(list()).toEqual(["a 127.0.0.1:8080"]);
    await pass(12_000);
    expect(errors).toEqual([]);
  });

  test.each([
    ["only IPv6", { addresses: ["fe80::1"], host: undefined }],
    ["no address", { addresses: [], host: undefined }],
    ["a name that never resolves", { port: undefined }],
  ])("discovery gives %s: no blank row, and one message that helps", async (_, service) => {
    advertise({ port: 8080 }, { name: "Booth", ...service });
    const { list, errors } = look();
    await pass(3500);
    expect(errors).toEqual([expect.stringMatching(/Found Booth, but no address.*QR code/)]);
    await pass(20_000);
    expect([list(), errors.length]).toEqual([[], 1]);
  });
});

test("a host name with a dot at its end serves when there is no IPv4 address", async () => {
  servers = { "http://desk.local:8080": about("a") };
  advertise({ port: 8080 }, { addresses: ["fe80::1"], host: "Desk.local" });
  const { list } = look();
  await pass();
  expect(list()).toEqual(["a desk.local:8080"]);
});

test("a dead host in the system's cache is not listed or spoken of, until it returns", async () => {
  servers = {};
  advertise({ port: 8080 });
  const { list, errors } = look();
  await pass(12_000);
  expect([list(), errors]).toEqual([[], []]);
  servers[DESK] = about("a");
  await pass(5000);
  expect(list()).toEqual(["a 127.0.0.1:8080"]);
});

test("a host behind a firewall is named, with the likely cause", async () => {
  servers[DESK] = SILENT;
  advertise({ port: 8080 }, { txt: { name: "R%C3%A9gie" } });
  const { list, errors } = look();
  await pass(3500);
  expect([list(), errors]).toEqual([[], [expect.stringMatching(/Found Régie.*firewall/)]]);
});

test("a host goes at once on its goodbye, soon after a crash, and not for lost multicast", async () => {
  const ports = [1, 2, 3];
  servers = Object.fromEntries(
    ports.map((port) => [`http://127.0.0.1:${port}`, about(`h${port}`)]),
  );
  const [quit, , lost] = ports.map((port) => advertise({ port }, { txt: { id: `h${port}` } }));
  const { hosts } = look();
  await pass();
  delete servers["http://127.0.0.1:1"];
  servers["http://127.0.0.1:2"] = SILENT;
  quit();
  lost();
  await pass();
  expect([...hosts.keys()]).toEqual(["h2", "h3"]);
  await pass(9000);
  expect([...hosts.keys()]).toEqual(["h3"]);
});

test("a host that moves is listed once, and stays when its old address times out", async () => {
  advertise({ port: 8080 });
  const { list } = look();
  await pass();
  servers = { [DESK]: SILENT, "http://127.0.0.2:8080": about("a") };
  advertise({ port: 8080 }, { addresses: ["127.0.0.2"] });
  for (const ms of [5100, 4000, 5000]) {
    await pass(ms);
    expect(list()).toEqual(["a 127.0.0.2:8080"]);
  }
});

test("another host that takes over an address replaces the first", async () => {
  advertise({ port: 8080 }, { txt: { id: "a" } });
  const { list } = look();
  await pass();
  servers[DESK] = about("b");
  await pass(5000);
  expect(list()).toEqual(["b 127.0.0.1:8080"]);
});

test("callers overlap: each hears of every host, and the scan ends with the last", async () => {
  advertise({ port: 8080 });
  const first = look();
  await pass();
  const second = look();
  await pass();
  first.stop();
  first.stop();
  servers["http://127.0.0.1:9"] = about("b");
  advertise({ port: 9 });
  await pass();
  expect([first.hosts.size, second.hosts.size, mdns.isScanning()]).toEqual([1, 2, true]);
  second.stop();
  await pass();
  expect([mdns.isScanning(), jest.getTimerCount()]).toEqual([false, 0]);
});

test("50 hosts cost one request each", async () => {
  for (let port = 1001; port <= 1050; port++) {
    servers[`http://127.0.0.1:${port}`] = about(`h${port}`);
    advertise({ port }, { txt: { addresses: "127.0.0.1" } });
  }
  const { hosts } = look();
  await pass();
  expect([hosts.size, fetch.mock.calls.length]).toEqual([50, 50]);
});

test.each([
  ["hangs", "hang", /could not search/],
  ["fails", "Starting service discovery failed with code: 0", /could not search/],
  ["is denied the local network", '{ NSNetServicesErrorCode = "-72008"; }', /Allow Local Network/],
])("a library that %s gets one message, and is tried again", async (_, fault, message) => {
  mdns.fail(fault);
  const { list, errors } = look();
  await pass(3000);
  expect(errors).toEqual([expect.stringMatching(message)]);
  await pass(5000);
  mdns.reset();
  advertise({ port: 8080 });
  await pass(5000);
  expect([list().length, errors.length]).toEqual([1, 1]);
});

test("a build without the native half says so and never throws", async () => {
  for (const method of ["scan", "stop"]) {
    jest.spyOn(mdns.native, method).mockImplementation(() => null[method]);
  }
  const { errors, stop } = look();
  await pass();
  stop();
  expect(errors).toEqual([expect.stringMatching(/could not search/)]);
});
