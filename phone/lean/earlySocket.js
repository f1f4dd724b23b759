// The page's first import, with none of its own: the host is already answering while the rest of
// the script runs. No event can come before the session has put its handlers on.
let early = new WebSocket(location.origin.replace("http", "ws") + location.pathname);

/** Gives that socket the first time, and a new one ever after. */
export default function connect(url) {
  const socket = early ?? new WebSocket(url);
  early = null;
  return socket;
}
