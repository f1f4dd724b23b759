// A folder's interfaces in words, for `omdc check`.
import { carriesValue } from "../../protocol/sends.js";
import { findOverlap } from "./dmx.js";
import { KINDS, readUses } from "./kinds.js";

const indent = (text) => text.replace(/^/gm, "  ");

function explainSend(send, control, targets) {
  const { type } = targets[send.to];
  const parts = [`${send.to}: ${KINDS[type].describeSend(send, control)}`];
  if (send.axis === 2) parts.push("second axis");
  const listens = control.kind === "label" || (type === "osc" && !send.address);
  const on = send.on ?? (carriesValue(send) ? undefined : "press");
  if (on && !listens) parts.push(`on ${on}`);
  return parts.join(", ");
}

function explainControl(control, targets) {
  const { id, kind, label, send } = control;
  const lines = send.map((each) => explainSend(each, control, targets));
  const heading = `${id} (${kind}${label && ` ${JSON.stringify(label)}`})`;
  return `${heading}\n${indent(lines.join("\n") || "sends nothing")}`;
}

function explainTarget([name, target]) {
  const [heading, ...details] = KINDS[target.type].describeTarget(target).split("\n");
  return [`Target ${name}: ${heading}`, ...details.map(indent)].join("\n");
}

export function explainInterface(fileName, { title, targets, controls }) {
  const parts = [
    ...Object.entries(targets).map(explainTarget),
    ...controls
      .filter(({ kind, send }) => kind !== "label" || send.length)
      .map((control) => explainControl(control, targets)),
  ];
  return [`${fileName}${title && `: ${title}`}`, ...parts.map(indent)].join("\n");
}

/** What is wrong between interfaces that are each right alone. Takes `[id, definition]` pairs. */
export function findClashes(definitions) {
  const universes = new Map();
  for (const [id, definition] of definitions) {
    for (const use of readUses(id, definition).values()) {
      if ("universe" in use.target)
        universes.set(use.key, [...(universes.get(use.key) ?? []), use]);
    }
  }
  return [...universes.values()].map(findOverlap).filter(Boolean);
}
