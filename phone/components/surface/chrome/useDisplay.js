import { useEffect, useState } from "react";
import display from "../device/display";

/** The menu's actions on the screen itself. `onRefused(words)` says what the device would not do. */
export default function useDisplay(onRefused) {
  const [locked, setLocked] = useState(false);
  // The rest of the app turns freely, whatever was chosen here.
  useEffect(() => (locked ? () => void display.unlock().catch(() => {}) : undefined), [locked]);

  const lock = () =>
    display.lock().then(
      () => setLocked(true),
      () => onRefused("Cannot lock here: use the device's rotation lock"),
    );

  function actions() {
    const { fullScreen } = display;
    const orientation = locked
      ? { label: "Unlock orientation", run: () => setLocked(false) }
      : { label: "Lock orientation", run: lock };
    if (!fullScreen) return [orientation];
    const label = fullScreen.isOn() ? "Exit full screen" : "Full screen";
    const run = () => fullScreen.toggle().catch(() => onRefused("The browser refused full screen"));
    return [orientation, { label, run }];
  }

  return { canTurn: !locked && display.canTurn(), actions };
}
