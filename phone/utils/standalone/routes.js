import { isSensors } from "./starters";
import { senderFor } from "./udp";

export const editorOf = ({ id }) => ({ pathname: "/standalone/edit", params: { id } });

export const canPlay = ({ controls }) => Boolean(senderFor) && controls.length > 0;

/** Whether there is more to do with a setup than edit it. */
export const canOpen = (setup) => isSensors(setup) || canPlay(setup);

export function screenOf(setup) {
  if (!canOpen(setup)) return editorOf(setup);
  const pathname = isSensors(setup) ? "/standalone/sensors" : "/standalone/play";
  return { pathname, params: { id: setup.id } };
}
