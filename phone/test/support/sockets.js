import NodeWebSocket from "ws";

/** A real socket with the habits of React Native's: it sends its target as its Origin. */
class PhoneWebSocket extends NodeWebSocket {
  constructor(url) {
    super(url, { origin: new URL(url.replace("ws", "http")).origin });
  }
}

global.WebSocket = PhoneWebSocket;
global.fetch = global.nodeFetch;
