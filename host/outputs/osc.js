import { encodeOsc } from "../../protocol/osc.js";
import { argsOf, fires, oscMessage, placeholderOf } from "../../protocol/sends.js";
import { plainHost } from "./hostName.js";
import { matchFeedback, messagesIn, plainValue } from "./oscFeedback.js";
import { openLink } from "./udpLink.js";

const MAX_TEXT_LENGTH = 300;

function wordFor(value) {
  if (typeof value === "string") return JSON.stringify(value);
  return typeof value === "object" ? "…" : String(value);
}

const inWords = (address, values) =>
  [address, ...values.map(wordFor)].join(" ").slice(0, MAX_TEXT_LENGTH);

const sentValue = (arg) =>
  "f" in arg ? plainValue({ type: "float", value: arg.f }) : (arg.i ?? arg.s ?? arg.bool);
const describeSent = ({ address, args }) => inWords(address, args.map(sentValue));
const describeHeard = ({ address, args }) => inWords(address, args.map(plainValue));

export function describeTarget({ host, port, listen, greet = [] }) {
  const greetings = greet.map(({ address, args = [], everySeconds }) => {
    const repeat = everySeconds ? `, every ${everySeconds} s` : "";
    return `greets with ${describeSent({ address, args })}${repeat}`;
  });
  const from = listen ? `, from and listening on port ${listen}` : "";
  return [`OSC to ${host}:${port}${from}`, ...greetings].join("\n");
}

export function describeSend(send, control) {
  const [low, high] = [control.min, control.max].map(
    (v) => oscMessage(send, control, { v, v2: v }).args,
  );
  const words = argsOf(send, control).map((arg, index) => {
    const [type] = Object.keys(arg);
    const ends = placeholderOf(arg) ? [low[index], high[index]] : [arg];
    return `${type} ${ends.map((end) => wordFor(end[type])).join("…")}`;
  });
  if (control.kind === "label") return `shows the text of ${send.feedback ?? send.address}`;
  if (!send.address) return [`follows ${send.feedback}`, ...words].join(" ");
  const follows = send.feedback ? `, follows ${send.feedback}` : "";
  return [send.address, ...words].join(" ") + follows;
}

export const keyOf = ({ host, port, listen }) => `${plainHost(host)}:${port} ${listen ?? ""}`;

export function open({ host, port, listen }, { system, report, record, feedback }) {
  const { clock } = system;
  const greetings = new Map();
  let hear;
  let heardAs;

  const link = openLink({ host: plainHost(host), port, listen }, system, {
    onProblem: report,
    // A mixer answers to the port that greeted it, and one that was out of reach heard nothing.
    onReady: () => greetings.forEach(({ greet }) => greet()),
    onPacket(packet) {
      for (const message of messagesIn(packet)) {
        record("in", heardAs, describeHeard, message);
        hear(message);
      }
    },
  });

  function transmit(name, message) {
    link.send(encodeOsc(message));
    record("out", name, describeSent, message);
  }

  function startGreeting(name, { address, args = [], everySeconds }) {
    const greet = () => link.isReady() && transmit(name, { address, args });
    greet();
    return { greet, timer: everySeconds && clock.setInterval(greet, everySeconds * 1000) };
  }

  /** A greeting that an edit leaves as it was keeps its rhythm, and is not sent again. */
  function setGreetings(uses) {
    const wanted = new Set();
    for (const { name, target } of uses) {
      for (const greeting of target.greet ?? []) {
        const key = JSON.stringify([greeting.address, greeting.args, greeting.everySeconds]);
        wanted.add(key);
        if (!greetings.has(key)) greetings.set(key, startGreeting(name, greeting));
      }
    }
    for (const [key, { timer }] of greetings) {
      if (wanted.has(key)) continue;
      clock.clearInterval(timer);
      greetings.delete(key);
    }
  }

  link.start();
  return {
    configure(uses) {
      heardAs = uses[0].name;
      hear = matchFeedback(
        uses.flatMap((use) => use.routes),
        feedback,
      );
      setGreetings(uses);
    },
    play({ name, send, control }, touch) {
      if (send.address && fires(send, touch)) transmit(name, oscMessage(send, control, touch));
    },
    close() {
      setGreetings([]);
      hear = () => {};
      return link.close();
    },
  };
}
