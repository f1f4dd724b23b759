import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import * as z from "zod/mini";
import randomHex from "../utils/randomHex";
import { hostRecord } from "./hosts";
import createPersistedStore from "./persisted";

export const PIN_DIGITS = { least: 4, most: 8 };
export const MAX_ATTEMPTS = 5;
const LOCK_MS = 60_000;

const OFF = {
  enabled: false,
  host: null,
  pinHash: "",
  pinSalt: "",
  failedAttempts: 0,
  lockedUntil: null,
};

const useKiosk = createPersistedStore("kiosk", {
  version: 1,
  schema: z.object({
    enabled: z.boolean(),
    hostId: z.nullable(z.string()),
    /** Null is the host's first interface. */
    interfaceId: z.nullable(z.string()),
    /** A copy of the saved host, so that the kiosk does not depend on the list of recent ones. */
    host: z.nullable(hostRecord),
    pinHash: z.string(),
    pinSalt: z.string(),
    failedAttempts: z.int(),
    lockedUntil: z.nullable(z.number()),
  }),
  initial: { ...OFF, hostId: null, interfaceId: null },
});
export default useKiosk;

const hash = (salt, pin) => digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);

export async function startKiosk({ host, interfaceId, pin }) {
  const pinSalt = randomHex(16);
  const pinHash = await hash(pinSalt, pin);
  await useKiosk.setState({
    ...OFF,
    enabled: true,
    host,
    hostId: host.id,
    interfaceId,
    pinHash,
    pinSalt,
  });
}

/** How much longer the PIN pad is locked. */
export function lockLeftMs() {
  const left = (useKiosk.getState().lockedUntil ?? 0) - Date.now();
  if (left <= LOCK_MS) return Math.max(0, left);
  // The clock was set back, perhaps by years after a flat battery.
  useKiosk.setState({ lockedUntil: Date.now() + LOCK_MS });
  return LOCK_MS;
}

/** Leaves the kiosk if the PIN is right and the pad is not locked. Resolves to whether it did. */
export async function tryPin(pin) {
  if (lockLeftMs() > 0) return false;
  const { pinHash, pinSalt, failedAttempts } = useKiosk.getState();
  const attempts = (failedAttempts % MAX_ATTEMPTS) + 1;
  // It is saved as wrong before it is checked, so that killing the app takes no try back.
  await useKiosk.setState({
    failedAttempts: attempts,
    lockedUntil: attempts === MAX_ATTEMPTS ? Date.now() + LOCK_MS : null,
  });
  const right = (await hash(pinSalt, pin)) === pinHash;
  if (right) await useKiosk.setState(OFF);
  return right;
}
