import fc from "fast-check";
import useHosts, {
  clearRecents,
  forgetHost,
  hostRecord,
  markConnected,
  moveRecent,
  rememberHost,
  updateRecent,
  usualInterface,
} from "./hosts";

const hosts = () => useHosts.getState().hosts;
const ids = () => hosts().map(({ id }) => id);
const withInterfaces = (...list) => list.map((id) => ({ id, title: id }));

function host(id, port = 8080) {
  const interfaces = withInterfaces("a", "b");
  return { id, name: id, version: "2.2.0", interfaces, address: "desk.local", port, secure: false };
}

beforeEach(() => useHosts.loaded.then(clearRecents));

test("the usual interface is the last used, or the first once that one is deleted", () => {
  rememberHost(host("desk"), "qr");
  expect(usualInterface(hosts()[0])).toBe("a");
  markConnected("desk", "b");
  expect(usualInterface(hosts()[0])).toBe("b");
  updateRecent({ ...host("desk"), interfaces: withInterfaces("c") });
  expect(usualInterface(hosts()[0])).toBe("c");
});

test("a server that was known only by its address is listed once when it gives an id", () => {
  rememberHost(host("http://desk.local:8080"), "typed");
  rememberHost(host("desk"), "discovered");
  expect(ids()).toEqual(["desk"]);
});

test("after any changes each host is there once, in the user's order, and can be read back", () => {
  const step = fc.tuple(fc.nat(3), fc.constantFrom(..."abcde"), fc.nat(9));
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      clearRecents();
      const order = [];
      for (const [kind, id, number] of steps) {
        const at = order.indexOf(id);
        if (kind === 0) {
          rememberHost(host(id, 1 + number), "typed");
          if (at < 0) order.unshift(id);
        } else if (kind === 1) updateRecent(host(id, 1 + number));
        else if (at >= 0) {
          const to = number % order.length;
          order.splice(at, 1);
          if (kind === 2) forgetHost(id);
          else {
            moveRecent(at, to);
            order.splice(to, 0, id);
          }
        }
      }
      expect(ids()).toEqual(order);
      for (const record of hosts()) expect(hostRecord.parse(record)).toEqual(record);
    }),
    { seed: 3 },
  );
});
