import { Platform } from "react-native";

export const canKeepPin = true;

/** What keeps a visitor from leaving the app itself, which the PIN cannot. */
export const pinningAdvice =
  Platform.OS === "ios"
    ? "To keep visitors in the app, start Guided Access (Settings › Accessibility) afterwards."
    : "Android then asks to pin the screen. In its settings, turn on “Ask for PIN before unpinning”.";
