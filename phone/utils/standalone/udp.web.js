/** A browser cannot send UDP. */
export const senderFor = null;
