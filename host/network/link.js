// mDNS (RFC 6762) on one adapter. The ready-made advertisers speak on every adapter, a VPN's too,
// whatever the host is bound to.
import multicastDns from "multicast-dns";
import { sharesSubnet } from "./adapters.js";
import { askedFor, goodbyeTo, hostsIn, SERVICE } from "./records.js";

const MDNS_PORT = 5353;
const MAX_PACKET_BYTES = 9000;
const ANNOUNCE_AFTER_MS = [0, 1000, 3000];
const ANSWER_GAP_MS = 250;
const UNHEARD_QUESTIONS = 2;
const LEGACY_TTL_SECONDS = 10;

/** Advertises `records` from `entry`'s address, and calls `onHost` with each host heard there. */
export function openLink(entry, records, { onHost, onError }) {
  const mdns = multicastDns({ interface: entry.address, bind: "0.0.0.0" });
  const timers = [];
  let joined = false;
  let resting = null;
  let askedAgain = false;
  let unheard = 0;

  // Until the group is joined, a packet would leave by the default route.
  const multicast = (answers, sent) => (joined ? mdns.respond({ answers }, sent) : sent?.());

  function ask() {
    unheard++;
    if (joined) mdns.query(SERVICE, "PTR");
  }

  /** However many ask, the network hears four answers a second at most. */
  function answerAll() {
    askedAgain = Boolean(resting);
    if (resting) return;
    multicast(records);
    resting = setTimeout(() => {
      resting = null;
      if (askedAgain) answerAll();
    }, ANSWER_GAP_MS);
  }

  function answerOne(query, asked, peer) {
    const plain = (list) => list.map((r) => ({ ...r, flush: false, ttl: LEGACY_TTL_SECONDS }));
    const questions = asked.map(({ name, type }) => ({ name, type }));
    const additionals = plain(records.filter((record) => !asked.includes(record)));
    mdns.respond({ id: query.id, questions, answers: plain(asked), additionals }, peer);
  }

  mdns.on("packet", (packet, peer) => {
    // Linux hands each socket the multicast of every adapter.
    if (!sharesSubnet(entry, peer.address) || peer.size > MAX_PACKET_BYTES) return;
    unheard = 0;
    if (packet.type === "response") return hostsIn(packet, peer.address).forEach(onHost);
    const asked = askedFor(records, packet);
    if (!asked.length) return;
    // A question from another port is from a plain resolver, which does not hear multicast.
    if (peer.port === MDNS_PORT) answerAll();
    else if (peer.port) answerOne(packet, asked, peer);
  });
  mdns.once("networkInterface", () => {
    joined = true;
    // Wi-Fi loses multicast, so it is said three times.
    timers.push(...ANNOUNCE_AFTER_MS.map((ms) => setTimeout(() => (answerAll(), ask()), ms)));
  });
  mdns.on("error", onError);

  return {
    ask,
    /** A working socket hears its own questions. One whose adapter came and went in a sleep does not. */
    isDeaf: () => unheard >= UNHEARD_QUESTIONS,
    async close({ goodbye }) {
      mdns.removeAllListeners("packet").removeAllListeners("networkInterface");
      [...timers, resting].forEach(clearTimeout);
      if (goodbye) await new Promise((sent) => multicast(goodbyeTo(records), sent));
      await new Promise((closed) => mdns.destroy(closed));
    },
  };
}
