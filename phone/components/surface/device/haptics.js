import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

/** A tablet without a motor refuses, and that is no fault. */
export default function tick() {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
