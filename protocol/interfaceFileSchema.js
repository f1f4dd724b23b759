// The shape of an interface file. Each message completes the sentence `"<key>" …`.
import * as z from "zod/mini";
import { KINDS } from "./controls.js";
import { parseHostname } from "./links.js";
import { OSC_ADDRESS_RULE, isOscAddress } from "./osc.js";

export const FORMAT = 1;
export const INT32 = [-(2 ** 31), 2 ** 31 - 1];

/** One mistake that was pasted into every control needs no more lines than this. */
export const MAX_PROBLEMS = 20;

const FLOAT32_MAX = 3.4e38;

// A touch carries the id, and must fit in a message from a phone.
const MAX_ID_LENGTH = 200;

const optional = z.optional;
const rule = (error, test) => z.custom(test, { error });

const orList = (words) => `${words.slice(0, -1).join(", ")} or ${words.at(-1)}`;

function oneOf(...values) {
  const error = `must be ${orList(values.map((value) => JSON.stringify(value)))}`;
  return rule(error, (value) => values.includes(value));
}

function object(shape) {
  const known = Object.keys(shape).join(", ");
  const error = ({ code }) =>
    code === "unrecognized_keys" ? `The keys here are ${known}` : "must be an object, in { }";
  return z.strictObject(shape, { error });
}

/** As z.array, which would stall a live host for seconds to list a million bad items. */
function list(item) {
  return rule("must be a list, in [ ]", Array.isArray).check(({ value, issues }) => {
    for (let index = 0; index < value.length && issues.length < MAX_PROBLEMS; index++) {
      for (const issue of item.safeParse(value[index]).error?.issues ?? []) {
        issues.push({ ...issue, path: [index, ...issue.path] });
      }
    }
  });
}

const isNumber = (value) => typeof value === "number" && Math.abs(value) <= FLOAT32_MAX;
const isWhole = (from, to) => (value) => Number.isInteger(value) && value >= from && value <= to;
const isText = (value) => typeof value === "string";
const isFlag = (value) => typeof value === "boolean";
const isOscText = (value) => isText(value) && !value.includes("\0");

const whole = (from, to) => rule(`must be a whole number from ${from} to ${to}`, isWhole(from, to));
const between = (from, to) =>
  rule(`must be a number from ${from} to ${to}`, (n) => isNumber(n) && n >= from && n <= to);
const number = rule("must be a number", isNumber);
const positive = rule("must be a number above 0", (n) => isNumber(n) && n > 0);
const size = rule("must be a number above 0, up to 1", (n) => isNumber(n) && n > 0 && n <= 1);
const text = rule("must be text", isText);
const name = rule("must be a name", (value) => isText(value) && value.trim() !== "");
const flag = rule("must be true or false", isFlag);
const port = whole(1, 65535);

const address = rule(OSC_ADDRESS_RULE.toLowerCase(), (a) => isText(a) && isOscAddress(a));

const host = z.pipe(
  rule(
    "must be an IPv4 address like 192.168.1.20, or a name like desk.local",
    (value) => isText(value) && /^[^[]/.test(parseHostname(value) ?? ""),
  ),
  z.transform(parseHostname),
);

function oscArgs(placeholders) {
  const hint = placeholders.length ? ', or "v" or "v2" for the value' : "";
  const slot = (what, test) =>
    optional(rule(`must be ${what}${hint}`, (it) => test(it) || placeholders.includes(it)));
  const arg = object({
    f: slot("a number", isNumber),
    i: slot("a 32-bit whole number", isWhole(...INT32)),
    s: optional(rule("must be text without a NUL character", isOscText)),
    bool: slot("true or false", isFlag),
  });
  const error = 'must have exactly one of "f", "i", "s" and "bool"';
  return optional(list(arg.check(z.refine((it) => Object.keys(it).length === 1, { error }))));
}

const dmxTarget = { type: text, port: optional(port), interface: optional(name) };
const greeting = object({
  address,
  args: oscArgs([]),
  everySeconds: optional(between(0.1, 86400)),
});

export const TARGETS = {
  osc: object({ type: text, host, port, listen: optional(port), greet: optional(list(greeting)) }),
  midi: object({ type: text, port: name, virtual: optional(flag) }),
  artnet: object({ ...dmxTarget, host, universe: whole(0, 32767) }),
  sacn: object({ ...dmxTarget, host: optional(host), universe: whole(1, 63999) }),
};

const isPair = (value) => Array.isArray(value) && value.length === 2 && value.every(isNumber);

const anySend = {
  to: text,
  range: optional(rule("must be two numbers, like [0, 100]", isPair)),
  axis: optional(oneOf(1, 2)),
  on: optional(oneOf("press", "release", "change")),
};
const dmxSend = object({ ...anySend, channel: whole(1, 512), bits: optional(oneOf(8, 16)) });

/** By the type of the target. */
export const SENDS = {
  osc: object({
    ...anySend,
    address: optional(address),
    args: oscArgs(["v", "v2"]),
    feedback: optional(address),
  }),
  midi: object({
    ...anySend,
    channel: optional(whole(1, 16)),
    cc: optional(whole(0, 127)),
    note: optional(whole(0, 127)),
    program: optional(whole(0, 127)),
    bend: optional(rule("must be true", (value) => value === true)),
    bytes: optional(list(whole(0, 255))),
  }),
  artnet: dmxSend,
  sacn: dmxSend,
};

// A target's other keys depend on its type, and a send's on its target, so they are checked later.
const having = (shape) => z.looseObject(shape, { error: "must be an object, in { }" });

const control = object({
  id: rule(
    `must be text of 1 to ${MAX_ID_LENGTH} characters`,
    (id) => isText(id) && id !== "" && id.length <= MAX_ID_LENGTH,
  ),
  kind: oneOf(...KINDS),
  x: between(0, 1),
  y: between(0, 1),
  w: size,
  h: size,
  label: optional(text),
  color: optional(
    rule('must be a colour like "#64FFDA"', (c) => isText(c) && /^#([\da-f]{3}){1,2}$/i.test(c)),
  ),
  orientation: optional(oneOf("h", "v")),
  min: optional(number),
  max: optional(number),
  value: optional(number),
  value2: optional(number),
  step: optional(positive),
  relative: optional(flag),
  send: optional(list(having({ to: name }))),
});

export const FILE = object({
  format: optional(rule(`must be ${FORMAT}, the one this version reads`, (n) => n === FORMAT)),
  title: optional(text),
  aspect: optional(between(0.1, 10)),
  public: optional(flag),
  targets: optional(
    z.record(z.string(), having({ type: oneOf(...Object.keys(TARGETS)) }), {
      error: "must be an object of named targets, in { }",
    }),
  ),
  controls: list(control),
});
