// The ways from one screen of connecting to the next.
import { router } from "expo-router";
import { parseLink, parseRemoteLink } from "../../../protocol/links.js";
import { rememberHost, usualInterface } from "../../stores/hosts";
import { confirm } from "../../stores/overlays";
import { shownAddress } from "./advice";

export const NOT_A_CODE = "Not a control-surface code";

/** What a link may hold: a QR code's text, or a link to a relay on this computer. */
export const readLink = (url) => parseLink(url) ?? parseRemoteLink(url);

export function surfaceRoute(host, interfaceId) {
  const params = { host: host.id, ...(interfaceId && { interface: interfaceId }) };
  return { pathname: "/surface", params };
}

export function openFound(host, interfaceId) {
  rememberHost(host, "discovered");
  openRecent(host, { host }, interfaceId);
}

/** `answer` is who was last heard at the host's address. */
export async function openRecent(host, answer, interfaceId = usualInterface(host)) {
  const other = answer?.host;
  // Unlike `push`, it stacks no second surface for a quick second tap.
  if (!other || other.id === host.id) return router.navigate(surfaceRoute(host, interfaceId));
  const accepted = await confirm({
    title: "Another host has this address",
    detail: `“${other.name}” now answers at ${shownAddress(host)}, where “${host.name}” used to be.`,
    accept: "Open it",
    tone: "primary",
  });
  if (accepted) openFound(other);
}

export const openRemote = (link) => router.dismissTo({ pathname: "/remote", params: { link } });

export const backToConnect = () => router.dismissTo("/connect");
