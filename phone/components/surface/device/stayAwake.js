import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let requests = 0;

/** Keeps the screen on until the function that it gives is called. */
export default function stayAwake() {
  // A tag of its own, or a surface that is leaving would end its successor's request.
  const tag = `surface ${++requests}`;
  // Android refuses both while the app has no activity, when there is no screen to keep.
  activateKeepAwakeAsync(tag).catch(() => {});
  return () => void deactivateKeepAwake(tag).catch(() => {});
}
