import { fitValue, isMomentary, isOn } from "../../../protocol/controls.js";

// A grip is one finger's hold on one control: `move(v, v2)`, `lift({ cancelled })` and `active`.
// It goes dead by itself when the link is lost or its control leaves the layout.

function holdButton(echo) {
  const grip = {
    get active() {
      return echo.grips.has(grip);
    },
    move() {},
    lift({ cancelled } = {}) {
      if (!echo.grips.delete(grip) || echo.grips.size > 0) return;
      echo.send({ v: echo.control.min }, { forced: cancelled });
    },
  };
  echo.grips.add(grip);
  echo.send({ v: echo.control.max }, { press: true });
  return grip;
}

function flipToggle(echo) {
  const { control, shown } = echo;
  echo.send({ v: isOn(control, shown.v) ? control.min : control.max }, { press: true });
  return { active: false, move() {}, lift() {} };
}

function drag(echo) {
  let moved = false;
  const grip = {
    get active() {
      return echo.grips.has(grip);
    },
    move(v, v2 = echo.shown.v2) {
      if (!grip.active) return;
      const { control, shown } = echo;
      const value = { v: fitValue(control, v) };
      if (control.kind === "xy") value.v2 = fitValue(control, v2);
      // The first goes out even if it changes nothing: the equipment may be somewhere else.
      if (moved && value.v === shown.v && value.v2 === shown.v2) return;
      moved = true;
      echo.stream(value);
    },
    lift() {
      if (!echo.grips.delete(grip)) return;
      echo.flush();
      echo.settle();
    },
  };
  echo.grips.add(grip);
  return grip;
}

export default function takeGrip(echo) {
  if (isMomentary(echo.control)) return holdButton(echo);
  return echo.control.kind === "toggle" ? flipToggle(echo) : drag(echo);
}
