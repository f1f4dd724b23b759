import NetInfo from "@react-native-community/netinfo";

// Left alone, the library asks Google every minute whether there is internet. This must come before
// any listener, which is why nothing else imports it.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Calls `listener(type, previousType)` with the default route's type, such as "wifi", "cellular" or
 * "none", at once and on each change. It is only a hint: a hotspot may say "cellular".
 */
export function watchNetwork(listener) {
  let known;
  return NetInfo.addEventListener(({ type }) => {
    const previous = known;
    known = type;
    if (type !== previous) listener(type, previous);
  });
}

/** Asks the system again. Watchers hear of any change. */
export const recheckNetwork = () => NetInfo.refresh().then(({ type }) => type);
