import { memo, useEffect, useLayoutEffect } from "react";
import Canvas from "./canvas/Canvas";
import useDraft, { CLOSED, isEdited, undo } from "./draft";
import FileNotices from "./FileNotices";
import Header from "./Header";
import Inspector from "./Inspector";
import Problems from "./Problems";
import { compareWithDisk, save } from "./saving";
import Toolbar from "./Toolbar";

function handleShortcut(event) {
  const plain = (event.ctrlKey || event.metaKey) && !event.shiftKey && !event.altKey;
  const action = plain && { s: save, z: undo }[event.key];
  if (!action || !useDraft.getState().file || document.querySelector("dialog[open]")) return;
  event.preventDefault();
  action();
}

function guardEdits(event) {
  if (isEdited(useDraft.getState())) event.preventDefault();
}

/** `entry` is the interface in the host's overview, which tells when its file has changed. */
export default function Designer({ id, entry, hostAway }) {
  const loaded = useDraft((state) => state.file !== null);

  useLayoutEffect(() => {
    const listening = new AbortController();
    addEventListener("keydown", handleShortcut, listening);
    addEventListener("beforeunload", guardEdits, listening);
    useDraft.setState({ ...CLOSED, id });
    return () => {
      listening.abort();
      useDraft.setState(CLOSED);
    };
  }, [id]);

  useEffect(() => {
    if (!hostAway) compareWithDisk();
  }, [id, hostAway, entry?.updatedAt, entry?.problem]);

  return (
    <div className="designer stack">
      <Header entry={entry} />
      <FileNotices />
      {loaded && <Workbench />}
    </div>
  );
}

const Workbench = memo(function Workbench() {
  return (
    <div className="workbench">
      <main className="stack">
        <Toolbar />
        <Canvas />
        <Problems />
      </main>
      <Inspector />
    </div>
  );
});
