import { DEFAULT_ASPECT, withDefaults } from "../../../protocol/controls.js";
import drumPads from "../../../templates/drum-pads.json";
import macroKnobs from "../../../templates/macro-knobs.json";
import mixer from "../../../templates/mixer.json";
import transport from "../../../templates/transport.json";
import xyPad from "../../../templates/xy-pad.json";

const empty = (title) => ({ title, aspect: DEFAULT_ASPECT, controls: [] });

/** What "New" offers. A setup keeps the `templateId` of the one that it came from. */
export const STARTERS = [
  { templateId: null, label: "Blank controller", icon: "plus-square", design: empty("Controller") },
  { templateId: "sensors", label: "Sensors", icon: "compass", design: empty("Sensors") },
  { templateId: "mixer", label: "Mixer 8 faders", icon: "sliders", design: mixer },
  { templateId: "xy-pad", label: "XY pad", icon: "crosshair", design: xyPad },
  { templateId: "drum-pads", label: "Drum pads 4×4", icon: "grid", design: drumPads },
  { templateId: "transport", label: "Transport buttons", icon: "play", design: transport },
  { templateId: "macro-knobs", label: "Macro knobs 8", icon: "disc", design: macroKnobs },
];

export const starterOf = (templateId) =>
  STARTERS.find((starter) => starter.templateId === templateId) ?? STARTERS[0];

export const isBlank = ({ templateId }) => templateId === null;
export const isSensors = ({ templateId }) => templateId === "sensors";

/** A setup that is not saved yet. */
export function draftOf({ templateId, design: { title, aspect, controls } }) {
  return {
    name: title,
    templateId,
    aspect,
    controls: controls.map(({ send, ...control }) => ({
      ...withDefaults(control, aspect),
      oscAddress: send[0].address,
    })),
  };
}
