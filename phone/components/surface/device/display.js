import * as ScreenOrientation from "expo-screen-orientation";
import { Platform } from "react-native";

/** Android's SCREEN_ORIENTATION_LOCKED. A named side could turn a tablet upside down. */
const AS_IT_IS = 14;

export default {
  canTurn: () => true,

  /** Holds the screen as it is now. Rejects if the device cannot. */
  async lock() {
    await ScreenOrientation.lockPlatformAsync({
      screenOrientationConstantAndroid: AS_IT_IS,
      screenOrientationArrayIOS: [await ScreenOrientation.getOrientationAsync()],
    });
  },

  // The default leaves out upside down, which only an iPad can be.
  unlock: () =>
    Platform.isPad
      ? ScreenOrientation.lockAsync(ScreenOrientation.OrientationLock.ALL)
      : ScreenOrientation.unlockAsync(),

  /** The app always fills the screen. */
  fullScreen: null,
};
