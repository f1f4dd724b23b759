// A double of @react-native-community/netinfo, with its habits: a new listener hears the present
// state a moment later, and configure() drops every listener.
let type = "wifi";
const listeners = new Set();
const state = () => ({ type, isConnected: type !== "none" });

export function setNetwork(next) {
  type = next;
  for (const listener of listeners) listener(state());
}

export default {
  configure: jest.fn(() => listeners.clear()),
  refresh: jest.fn(async () => {
    setNetwork(type);
    return state();
  }),
  addEventListener(listener) {
    listeners.add(listener);
    Promise.resolve().then(() => listeners.has(listener) && listener(state()));
    return () => void listeners.delete(listener);
  },
};
