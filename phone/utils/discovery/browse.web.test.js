import { browse } from "./browse.web";

const host = (id, port) => ({ id, name: id, version: "2.2.0", address: "127.0.0.1", port });
let routes;
let hosts;
let errors;
let stop;

beforeEach(() => {
  jest.useFakeTimers();
  global.location = { origin: "http://stage.lan" };
  routes = {
    "/api/nearby": [host("own", 1), host("other", 2), host("dead", 3)],
    "http://127.0.0.1:1/api/host": { ...host("own"), interfaces: [] },
    "http://127.0.0.1:2/api/host": { ...host("other"), interfaces: [] },
  };
  jest.spyOn(global, "fetch").mockImplementation(async (url) => {
    if (!(url in routes)) throw new TypeError("Failed to fetch");
    return { json: async () => routes[url] };
  });
  hosts = new Set();
  errors = [];
});
afterEach(() => {
  stop();
  jest.restoreAllMocks();
});

function look() {
  stop = browse({
    onFound: ({ id }) => hosts.add(id),
    onGone: (id) => hosts.delete(id),
    onError: (message) => errors.push(message),
  });
  return jest.advanceTimersByTimeAsync(10);
}

test("a browser lists the nearby hosts that answer it, and stops asking when told", async () => {
  await look();
  expect([...hosts]).toEqual(["own", "other"]);
  stop();
  fetch.mockClear();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(fetch).not.toHaveBeenCalled();
});

test("when the page's own host quits, the others stay, and the reason is given once", async () => {
  await look();
  delete routes["/api/nearby"];
  delete routes["http://127.0.0.1:1/api/host"];
  await jest.advanceTimersByTimeAsync(10_000);
  expect([[...hosts], errors]).toEqual([["other"], [expect.stringMatching(/served this page/)]]);
});

test("a page from a relay finds nothing, which is no error", async () => {
  routes["/api/nearby"] = { message: "Not found" };
  await look();
  expect([[...hosts], errors]).toEqual([[], []]);
});

test("a host in a container, which gives an address that is no use, is listed at the page's", async () => {
  routes["http://stage.lan/api/host"] = routes["http://127.0.0.1:1/api/host"];
  delete routes["http://127.0.0.1:1/api/host"];
  await look();
  expect([...hosts].sort()).toEqual(["other", "own"]);
});
