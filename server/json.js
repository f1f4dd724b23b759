import { Refusal } from "./refusal.js";

export function answerJson(response, status, body) {
  response.writeHead(status, {
    "Content-Type": "application/json; charset=utf-8",
    "Cache-Control": "no-store",
  });
  response.end(JSON.stringify(body));
}

/** A request's body. Throws a Refusal if it is too large or is not JSON. */
export async function readJson(request, maxBytes) {
  const tooLarge = new Refusal(`The request is over the limit of ${maxBytes} bytes`, 413);
  if (request.headers["content-length"] > maxBytes) throw tooLarge;
  const chunks = [];
  let size = 0;
  // Destroying the request would take its socket along, and the answer with it.
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    size += chunk.length;
    if (size > maxBytes) throw tooLarge;
    chunks.push(chunk);
  }
  try {
    return JSON.parse(Buffer.concat(chunks));
  } catch {
    throw new Refusal("The request is not JSON");
  }
}
