import { deflateRawSync } from "node:zlib";
import { MAX_DEVICES } from "../../protocol/limits.js";
import { CLOSE } from "../../protocol/messages.js";
import { startWatchdog } from "../../server/watchdog.js";

/** Under the host's own limit, so that remote phones can never crowd out those in the room. */
const MAX_REMOTE_PHONES = MAX_DEVICES - 100;

// In practice a layout. Sent as they are, a few would hold up the pings on a venue's line.
const PACK_FROM_LENGTH = 8192;

// The stage hands the same list to every device, so a burst is encoded once however many there are.
const encoded = new WeakMap();

function encode(texts) {
  if (!encoded.has(texts)) {
    const body = texts.join("\n");
    const packed = body.length >= PACK_FROM_LENGTH && deflateRawSync(body, { level: 1 });
    encoded.set(texts, packed ? ["pack", packed.toString("base64")] : ["say", body]);
  }
  return encoded.get(texts);
}

const NOT_PUBLIC = [CLOSE.notFound, "This interface is no longer public"];

/**
 * The phones of one uplink, each a peer of the stage like any in the room. `interfaceOf(key)` gives
 * the id of a public interface, and `send(kind, number, body)` writes a frame.
 */
export default function createPhones({ stage, interfaceOf, send }) {
  const phones = new Map();

  function forget(number) {
    const phone = phones.get(number);
    phones.delete(number);
    phone?.watchdog.stop();
    phone?.peer?.leave();
  }

  function drop(number, code, reason) {
    send("drop", number, `${code} ${reason}`);
    forget(number);
  }

  const giveUp = (number) => drop(number, CLOSE.silent, "The connection was silent for too long");

  function join(number, key) {
    const interfaceId = interfaceOf(key);
    // The relay is never trusted to know what is public.
    if (interfaceId === undefined) return drop(number, ...NOT_PUBLIC);
    if (phones.size >= MAX_REMOTE_PHONES) {
      return drop(
        number,
        CLOSE.full,
        `This host has its limit of ${MAX_REMOTE_PHONES} remote devices`,
      );
    }
    // These pings go all the way to the phone. Two legs, each within its own limit, could together
    // deliver a touch long after the phone has said that it is lost.
    const watchdog = startWatchdog({
      ping: (payload) => send("ping", number, payload),
      onSilence: () => giveUp(number),
    });
    const phone = { key, watchdog };
    phones.set(number, phone);
    phone.peer = stage.join(interfaceId, {
      send(texts) {
        const [kind, body] = encode(texts);
        send(kind, number, body);
      },
      close: (code, reason) => drop(number, code, reason),
    });
  }

  return {
    receive({ kind, phone: number, body }) {
      const phone = phones.get(number);
      if (!phone) return kind === "join" && join(number, body);
      if (phone.watchdog.overdue()) giveUp(number);
      else if (kind === "say") phone.peer.receive(body);
      else if (kind === "pong") phone.watchdog.answer(body);
      else if (kind === "left") forget(number);
    },

    dropPrivate() {
      for (const [number, { key }] of phones) {
        if (interfaceOf(key) === undefined) drop(number, ...NOT_PUBLIC);
      }
    },

    /** For an uplink that is gone: releases what its phones held. */
    forgetAll: () => [...phones.keys()].forEach(forget),
  };
}
