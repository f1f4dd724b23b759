import AsyncStorage from "@react-native-async-storage/async-storage";
import * as z from "zod/mini";
import useOverlays from "./overlays";
import createPersistedStore from "./persisted";

const KEY = "omdc.notes";
const saved = (state, version = 1) => JSON.stringify({ state, version });
const open = (options) =>
  createPersistedStore("notes", {
    version: 1,
    schema: z.object({ text: z.string() }),
    initial: { text: "" },
    ...options,
  });

beforeEach(() => {
  jest.useFakeTimers();
  useOverlays.setState({ message: null });
  return AsyncStorage.clear();
});

test("a change made before loading never overwrites what was saved", async () => {
  await AsyncStorage.setItem(KEY, saved({ text: "kept" }));
  const store = open();
  store.setState({ text: "early" });
  await store.loaded;
  expect(store.getState()).toEqual({ text: "kept" });
  expect(await AsyncStorage.getItem(KEY)).toBe(saved({ text: "kept" }));
});

test.each([
  ["not JSON", "{oops"],
  ["null", "null"],
  ["of the wrong shape", saved({ text: 7 })],
  ["from a later release", saved({ text: "new" }, 2)],
])("data that is %s is set aside, and the store still loads", async (_, raw) => {
  await AsyncStorage.setItem(KEY, raw);
  const store = open();
  await store.loaded;
  expect(store.getState()).toEqual({ text: "" });
  expect(await AsyncStorage.getItem(`${KEY}.unreadable`)).toBe(raw);
  expect(useOverlays.getState().message).toMatch(/notes could not be read/);
});

test("storage that cannot be read is not written over", async () => {
  await AsyncStorage.setItem(KEY, saved({ text: "kept" }));
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("locked"));
  const store = open();
  await store.loaded;
  await store.setState({ text: "later" });
  expect(await AsyncStorage.getItem(KEY)).toBe(saved({ text: "kept" }));
  expect(useOverlays.getState().message).toMatch(/Could not save/);
});

test("an older version is migrated", async () => {
  await AsyncStorage.setItem(KEY, saved({ words: ["a", "b"] }));
  const store = open({ version: 2, migrate: ({ words }) => ({ text: words.join(" ") }) });
  await store.loaded;
  expect(store.getState()).toEqual({ text: "a b" });
});

test("a failed save is shown, and the change stays in memory", async () => {
  const store = open();
  await store.loaded;
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));
  await store.setState({ text: "typed" });
  expect(useOverlays.getState().message).toMatch(/Could not save/);
  expect(store.getState()).toEqual({ text: "typed" });
});

test("erase empties memory and the device, with what was set aside", async () => {
  await AsyncStorage.setItem(KEY, "{oops");
  const store = open();
  await store.loaded;
  await store.setState({ text: "secret" });
  await store.erase();
  expect(store.getState()).toEqual({ text: "" });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
