import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { keepValues } from "../stores/setups";
import { senderFor } from "../utils/standalone/udp";
import udpTransport from "../utils/standalone/udpTransport";
import useSession from "./useSession";

/** A session that plays the setup as it was when the screen opened. */
export default function useStandaloneSession(setup) {
  const [transport] = useState(() =>
    udpTransport({
      setup,
      sender: senderFor(setup),
      onRest: (controls) => keepValues(setup.id, controls),
    }),
  );
  const session = useSession(transport, { interfaceId: setup.id });

  // Hidden, the app may be killed, and iOS kills its socket without a word.
  useEffect(() => {
    const change = AppState.addEventListener("change", (state) => {
      if (state === "background") transport.rest();
    });
    return () => change.remove();
  }, [transport]);

  return session;
}
