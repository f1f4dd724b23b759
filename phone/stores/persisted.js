import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { toast } from "./overlays";

const warnUnsaved = () => toast("Could not save on this device. Free some space and try again.");

/**
 * A zustand store that is kept on the device. It holds only data, described by the zod `schema`;
 * the functions that change it live beside it.
 *
 * `store.loaded` resolves once the saved state is in, and nothing is written before that. What
 * cannot be read is set aside under `<key>.unreadable` and the store starts from `initial`.
 * A new `version` needs `migrate(state, fromVersion)`.
 */
export default function createPersistedStore(name, { version, schema, initial, migrate }) {
  const key = `omdc.${name}`;
  const asideKey = `${key}.unreadable`;
  let writable = false;

  async function read() {
    const raw = await AsyncStorage.getItem(key);
    if (raw === null) return null;
    try {
      const saved = JSON.parse(raw);
      const state = saved.version === version ? saved.state : migrate(saved.state, saved.version);
      return { version, state: schema.parse(state) };
    } catch {
      await AsyncStorage.setItem(asideKey, raw);
      toast(`The saved ${name} could not be read, and started afresh.`);
      return null;
    }
  }

  const store = create(
    persist(() => initial, {
      name: key,
      version,
      skipHydration: true,
      storage: {
        async getItem() {
          const saved = await read();
          // Not reached if the storage itself failed: what it holds may be fine, so it is left alone.
          writable = true;
          return saved;
        },
        setItem: (_, saved) =>
          writable
            ? AsyncStorage.setItem(key, JSON.stringify(saved)).catch(warnUnsaved)
            : warnUnsaved(),
      },
    }),
  );

  store.loaded = store.persist.rehydrate();

  /** Forgets everything, in memory and on the device. */
  store.erase = async () => {
    await store.setState(initial, true);
    await AsyncStorage.multiRemove([key, asideKey]);
  };
  return store;
}
