import { DEFAULT_ASPECT, withDefaults } from "../../../protocol/controls.js";
import drumPads from "../../../templates/drum-pads.json";
import macroKnobs from "../../../templates/macro-knobs.json";
import mixer from "../../../templates/mixer.json";
import transport from "../../../templates/transport.json";
import xyPad from "../../../templates/xy-pad.json";

const empty = (title) => ({ title, aspect: DEFAULT_ASPECT, controls: [] });

// What "New" offers. A setup keeps the `templateId` of the one that it came from.
export const BUILT_IN = [
  { templateId: null, label: "Blank controller", icon: "plus-square", design: empty("Controller") },
  { templateId: "sensors", label: "Sensors", icon: "compass", design: empty("Sensors") },
];
export const TEMPLATES = [
  { templateId: "mixer", label: "Mixer 8 faders", icon: "sliders", design: mixer },
  { templateId: "xy-pad", label: "XY pad", icon: "crosshair", design: xyPad },
  { templateId: "drum-pads", label: "Drum pads 4×4", icon: "grid", design: drumPads },
  { templateId: "transport", label: "Transport buttons", icon: "play", design: transport },
  { templateId: "macro-knobs", label: "Macro knobs 8", icon: "disc", design: macroKnobs },
];

export const starterOf = (templateId) =>
  [...BUILT_IN, ...TEMPLATES].find((starter) => starter.templateId === templateId) ?? BUILT_IN[0];

export const isBlank = ({ templateId }) => templateId === null;
export const isSensors = ({ templateId }) => templateId === "sensors";

/** A template's controls as a setup holds them: each has one address in place of its sends. */
export const controlsOf = ({ controls, aspect }) =>
  controls.map(({ send, ...control }) => ({
    ...withDefaults(control, aspect),
    oscAddress: send[0].address,
  }));
