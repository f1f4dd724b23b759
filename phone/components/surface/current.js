let onScreen = null;

/** The session whose surface is on screen, or null, so that a link can ask before replacing it. */
export const liveSurface = () => onScreen;

/** Gives the way to withdraw it. */
export function markOnScreen(session) {
  onScreen = session;
  return () => {
    if (onScreen === session) onScreen = null;
  };
}
