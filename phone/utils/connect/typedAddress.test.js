import fc from "fast-check";
import { examplesIn, readPage } from "../../../e2e/support/docs";
import { appLink, interfaceUrl, parseLink, socketUrl } from "../../../protocol/links";
import { addressForm, urlInAppLink } from "./typedAddress";

const read = (host, port = "8080") => addressForm.safeParse({ host, port });

test("each address in the manual connects where the manual says", () => {
  const rows = [...readPage("docs/connecting.md").matchAll(/^\| `(.+?)` +\| `(wss?:.+?)`/gm)];
  expect(rows.length).toBeGreaterThan(5);
  for (const [, typed, url] of rows) {
    const { data } = read(typed);
    expect(socketUrl(data, data.interfaceId)).toBe(url);
  }
});

test("the manual's app link holds a QR code's address", () => {
  const [link] = examplesIn("docs/connecting.md", "text");
  expect(parseLink(urlInAppLink(link))).toMatchObject({ port: 8080, interfaceId: "mixer" });
});

test("a port in the Host field wins, even over a wrong one in the Port field", () => {
  expect(read("desk.local:9000", "").data.port).toBe(9000);
  expect(read("desk.local", "").error.issues).toMatchObject([{ path: ["port"] }]);
  expect(read("desk.local:0").error.issues).toMatchObject([{ path: ["host"] }]);
});

test("a remote link is passed on", () => {
  const remoteLink = "https://relay.example/r/abc";
  expect(read(` ${remoteLink}\n`).data).toEqual({ remoteLink });
});

test("whatever a QR code holds gives the same target when pasted, bare or as an app link", () => {
  const endpoint = fc.record({
    address: fc.oneof(fc.ipV4(), fc.constantFrom("desk.local", "foh")),
    port: fc.oneof(fc.constantFrom(80, 443), fc.integer({ min: 1, max: 65535 })),
    secure: fc.boolean(),
  });
  fc.assert(
    fc.property(endpoint, fc.string({ minLength: 1, unit: "grapheme" }), (where, interfaceId) => {
      const url = interfaceUrl(where, interfaceId);
      for (const text of [url, ` ${url}/ `, appLink(url)]) {
        expect(read(text, "1").data).toEqual({ ...where, interfaceId });
      }
    }),
    { seed: 3 },
  );
});

test("any text gives a target that a socket can take, or an error by a field", () => {
  const text = fc.oneof(
    fc.string(),
    fc.webUrl(),
    fc.string().map((tail) => `omdc://open?${tail}`),
  );
  fc.assert(
    fc.property(text, fc.oneof(fc.string(), fc.constant("8080")), (host, port) => {
      const { data, error } = read(host, port);
      if (error) expect(["host", "port"]).toContain(error.issues[0].path[0]);
      else expect(URL.canParse(data.remoteLink ?? socketUrl(data, data.interfaceId))).toBe(true);
    }),
    { seed: 3, numRuns: 300 },
  );
});
