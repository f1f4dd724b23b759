/** Only a secure context can hash. */
export const canKeepPin = window.isSecureContext;

export const pinningAdvice =
  "A page cannot pin the screen. Use the browser's own kiosk mode to keep visitors on it.";
