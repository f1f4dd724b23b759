import * as ScreenOrientation from "expo-screen-orientation";

const { Orientation, OrientationLock } = ScreenOrientation;

const LOCKS = {
  [Orientation.PORTRAIT_UP]: OrientationLock.PORTRAIT_UP,
  [Orientation.PORTRAIT_DOWN]: OrientationLock.PORTRAIT_DOWN,
  [Orientation.LANDSCAPE_LEFT]: OrientationLock.LANDSCAPE_LEFT,
  [Orientation.LANDSCAPE_RIGHT]: OrientationLock.LANDSCAPE_RIGHT,
};

export default {
  canTurn: () => true,

  /** Holds the screen as it is now. Rejects if the device cannot. */
  async lock() {
    await ScreenOrientation.lockAsync(LOCKS[await ScreenOrientation.getOrientationAsync()]);
  },

  unlock: () => ScreenOrientation.unlockAsync(),

  /** The app always fills the screen. */
  fullScreen: null,
};
