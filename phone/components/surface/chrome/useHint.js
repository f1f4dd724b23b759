import { useCallback, useEffect, useState } from "react";

const HINT_MS = 4000;

/** A line for the strip that goes by itself: `[hint, showHint]`. */
export default function useHint() {
  const [hint, setHint] = useState(null);
  useEffect(() => {
    if (!hint) return;
    const timer = setTimeout(() => setHint(null), HINT_MS);
    return () => clearTimeout(timer);
  }, [hint]);
  return [hint?.words, useCallback((words) => setHint({ words }), [])];
}
