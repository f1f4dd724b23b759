const KEY = "omdc.sign-in";

/** A browser has no keychain, so the token lasts only as long as the tab. */
export default {
  read: async () => sessionStorage.getItem(KEY),
  write: async (text) => sessionStorage.setItem(KEY, text),
  clear: async () => sessionStorage.removeItem(KEY),
};
