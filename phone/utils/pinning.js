import { requireOptionalNativeModule } from "expo";

// Only Android has the module. On iOS the user starts Guided Access, and a browser has nothing.
async function call(method) {
  try {
    return (await requireOptionalNativeModule("ScreenPinning")?.[method]()) ?? false;
  } catch {
    return false;
  }
}

/** Asks the system to pin the app, which asks the user. Gives whether the request was made. */
export const startPinning = () => call("start");

export const stopPinning = () => call("stop");
