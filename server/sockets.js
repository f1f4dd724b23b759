import { Sender, WebSocket, WebSocketServer } from "ws";
import { MAX_MESSAGE_BYTES } from "../protocol/limits.js";
import { CLOSE } from "../protocol/messages.js";

const TEXT_FRAME = { fin: true, opcode: 1, mask: false, readOnly: true, rsv1: false };

const streams = new WeakMap();

// The stage hands the same list to every device, so a burst is framed once however many there are.
const framed = new WeakMap();

/** Sends each text as its own message. On a socket that we accepted, they take one write. */
export function sendTexts(socket, texts) {
  const stream = streams.get(socket);
  if (!stream) return texts.forEach((text) => socket.send(text));
  if (!framed.has(texts)) {
    const frames = texts.flatMap((text) => Sender.frame(Buffer.from(text), TEXT_FRAME));
    framed.set(texts, Buffer.concat(frames));
  }
  // Without compression ws queues nothing of its own, so this cannot land inside one of its frames.
  stream.write(framed.get(texts));
}

/**
 * Gives `accept(request, stream, head, onSocket)` for a server's upgrades. A message over `maxBytes`
 * is refused on its header, before any of it is stored.
 */
export function socketAcceptor(maxBytes = MAX_MESSAGE_BYTES) {
  const tooBig = `A message was over the limit of ${maxBytes / 1024} KiB`;
  class Socket extends WebSocket {
    // ws closes by itself on such a message, and gives no reason.
    close(code, reason) {
      super.close(code, code === CLOSE.tooBig ? tooBig : reason);
    }
  }
  const server = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: maxBytes,
    WebSocket: Socket,
  });
  return (request, stream, head, onSocket) =>
    server.handleUpgrade(request, stream, head, (socket) => {
      streams.set(socket, stream);
      onSocket(socket);
    });
}
