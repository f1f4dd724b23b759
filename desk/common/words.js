export const TARGET_TYPES = { osc: "OSC", midi: "MIDI", artnet: "Art-Net", sacn: "sACN" };

export const counted = (n, noun) => `${n.toLocaleString("en")} ${noun}${n === 1 ? "" : "s"}`;

export const kindName = (kind) => (kind === "xy" ? "XY" : kind[0].toUpperCase() + kind.slice(1));
