// The page at /i/<id>: the app's Surface and nothing else.
import connect from "./earlySocket";
import { createRoot } from "react-dom/client";
import { idInPath, interfacePath } from "../../protocol/links.js";
import followLifecycle from "../utils/followLifecycle";
import createSession from "../utils/session/createSession";
import socketTransport from "../utils/session/socketTransport";
import LeanPage from "./LeanPage";

const PATIENCE_MS = 150;

const root = createRoot(document.getElementById("root"));
const locate = (id) => location.origin.replace("http", "ws") + interfacePath(id);
const transport = socketTransport({ locate, connect });

function open(interfaceId) {
  const session = createSession({ transport, interfaceId });
  session.start();
  const stopFollowing = followLifecycle(session);

  // In place, since a new page would leave full screen.
  function switchTo(id) {
    stopFollowing();
    session.close();
    history.replaceState(history.state, "", interfacePath(id));
    open(id);
  }

  // The layout is usually here already, and drawing "Connecting" first would only hold it up.
  function draw() {
    clearTimeout(patience);
    unsubscribe();
    root.render(<LeanPage session={session} onSwitch={switchTo} />);
  }
  const patience = setTimeout(draw, PATIENCE_MS);
  const unsubscribe = session.subscribe(draw);
}

open(idInPath("i", location.pathname));
