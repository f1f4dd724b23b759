import WebSocket from "ws";
import createSession from "../../phone/utils/session/createSession.js";
import socketTransport from "../../phone/utils/session/socketTransport.js";
import { socketUrl } from "../../protocol/links.js";
import { until } from "./until.js";

/** The app's own session, without a screen. `notices` and `states` are all that it has shown. */
export async function openSession(endpoint, interfaceId) {
  const transport = socketTransport({
    locate: (id) => socketUrl(endpoint, id),
    connect: (url) => new WebSocket(url),
  });
  const session = createSession({ transport, interfaceId });
  const notices = new Set();
  const states = [];
  session.subscribe(() => {
    const { state, notice } = session.getSnapshot();
    if (notice) notices.add(notice);
    if (state !== states.at(-1)) states.push(state);
  });
  const becomes = (state) => until(() => session.getSnapshot().state === state);
  session.start();
  await becomes("live");
  return { ...session, notices, states, becomes };
}
