import { useEffect, useState } from "react";
import useKiosk, { MAX_ATTEMPTS, PIN_DIGITS, lockLeftMs, tryPin } from "../stores/kiosk";

const secondsLeft = () => Math.ceil(lockLeftMs() / 1000);

function wrongPin() {
  const left = MAX_ATTEMPTS - useKiosk.getState().failedAttempts;
  return left > 0 ? `Wrong PIN. ${left} ${left === 1 ? "try" : "tries"} left.` : null;
}

/** What the PIN pad shows and does. The right PIN ends the kiosk, and the pad with it. */
export default function usePinEntry() {
  const [pin, setPin] = useState("");
  const [checking, setChecking] = useState(false);
  const [lockedFor, setLockedFor] = useState(secondsLeft);
  const [mistake, setMistake] = useState(null);
  const locked = lockedFor > 0;

  useEffect(() => {
    if (!locked) return;
    const countdown = setInterval(() => setLockedFor(secondsLeft()), 250);
    return () => clearInterval(countdown);
  }, [locked]);

  async function submit() {
    setChecking(true);
    if (await tryPin(pin)) return;
    setPin("");
    setMistake(wrongPin());
    setLockedFor(secondsLeft());
    setChecking(false);
  }

  return {
    length: pin.length,
    problem: locked ? `Too many wrong PINs. Locked for ${lockedFor} s.` : mistake,
    locked,
    canType: !locked && !checking,
    canSubmit: !checking && pin.length >= PIN_DIGITS.least,
    type: (digit) => setPin((typed) => (typed + digit).slice(0, PIN_DIGITS.most)),
    erase: () => setPin((typed) => typed.slice(0, -1)),
    submit,
  };
}
