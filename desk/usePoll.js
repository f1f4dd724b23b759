import { useEffect, useState } from "react";
import { callHost } from "./api";

const EVERY_MS = 500;

/** The host's latest `answer` at that path, and whether the last try `failed`. */
export default function usePoll(path) {
  const [state, setState] = useState({ answer: null, failed: false });
  useEffect(() => {
    let timer;
    let stopped = false;
    async function poll() {
      try {
        setState({ answer: await callHost("GET", path), failed: false });
      } catch {
        setState(({ answer }) => ({ answer, failed: true }));
      }
      if (!stopped) timer = setTimeout(poll, EVERY_MS);
    }
    poll();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [path]);
  return state;
}
