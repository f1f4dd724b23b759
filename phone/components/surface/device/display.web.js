const enter = () => document.documentElement.requestFullscreen({ navigationUI: "hide" });

export default {
  canTurn: () => matchMedia("(pointer: coarse)").matches,

  /** Holds the screen as it is now. Rejects if the browser cannot; none can outside full screen. */
  async lock() {
    const { type } = screen.orientation;
    if (!screen.orientation.lock) throw new Error("This browser has no orientation lock");
    if (!document.fullscreenElement) await enter();
    await screen.orientation.lock(type);
  },

  unlock: async () => screen.orientation.unlock(),

  /** Null on an iPhone, where only a page on the home screen fills the screen. */
  fullScreen: document.fullscreenEnabled
    ? {
        isOn: () => document.fullscreenElement !== null,
        toggle: () => (document.fullscreenElement ? document.exitFullscreen() : enter()),
      }
    : null,
};
