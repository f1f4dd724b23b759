import * as SecureStore from "expo-secure-store";

const KEY = "omdc.sign-in";

// Kept out of backups, so that a restored copy of the phone is signed out.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The one place that holds the token: the system's keychain. */
export default {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
