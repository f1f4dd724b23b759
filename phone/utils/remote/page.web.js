const [visit] = performance.getEntriesByType("navigation");

export const pageOrigin = location.origin;

/** The page's origin if a relay served it, which marks its pages, and "" if a host did. */
export const servingRelay = visit?.serverTiming?.some(({ name }) => name === "relay")
  ? pageOrigin
  : "";
