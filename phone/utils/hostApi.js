import * as z from "zod/mini";
import { originOf } from "../../protocol/links.js";

export const interfaceList = z.array(z.object({ id: z.string(), title: z.string() }));

const description = z.object({
  id: z.string().check(z.minLength(1)),
  name: z.string(),
  version: z.string(),
  interfaces: interfaceList,
});

/**
 * Asks a host who it is: `{ id, name, version, interfaces }`. It rejects for anything else that may
 * listen there, and waits for as long as `signal` lets it.
 */
export async function fetchHost(endpoint, { signal } = {}) {
  const response = await fetch(`${originOf(endpoint)}/api/host`, { signal });
  return description.parse(await response.json());
}
