import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(listener) {
  const change = AppState.addEventListener("change", listener);
  return () => change.remove();
}

const isActive = () => !["background", "inactive"].includes(AppState.currentState);

/** False while the app is hidden. */
export default function useAppActive() {
  return useSyncExternalStore(subscribe, isActive);
}
