import { useEffect, useState, useSyncExternalStore } from "react";
import { appLink } from "../../protocol/links.js";
import Surface from "../components/surface/Surface";
import loadFonts from "../utils/loadFonts";
import offerHomeScreen from "./homeScreen";

/** Fonts and icons wait this long after the controls are drawn, out of the first touch's way. */
const SETTLE_MS = 400;

let fonts;

const openInApp = () => location.assign(appLink(location.origin + location.pathname));

export default function LeanPage({ session, onSwitch }) {
  const [interfaces, setInterfaces] = useState([]);
  const title = useSyncExternalStore(session.subscribe, () => {
    const { layout } = session.getSnapshot();
    return layout && (layout.title || layout.id);
  });

  useEffect(() => {
    if (!title) return;
    document.title = title;
    const timer = setTimeout(() => {
      fonts ??= loadFonts();
      offerHomeScreen(title);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [title, session]);

  // While the host is away the menu keeps the list that it has.
  const listInterfaces = () =>
    fetch("/api/host")
      .then((response) => response.json())
      .then((host) => setInterfaces(host.interfaces))
      .catch(() => {});

  return (
    <Surface
      session={session}
      interfaces={interfaces}
      actions={[{ label: "Open in the app", run: openInApp }]}
      onMenu={listInterfaces}
      onSwitch={onSwitch}
      onLeave={() => location.assign("/")}
    />
  );
}
