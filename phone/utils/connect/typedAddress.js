import * as z from "zod/mini";
import { PORT_RULE, parseAddress, parsePort, parseRemoteLink } from "../../../protocol/links.js";

const ENDS_IN_PORT = /:\d+($|[/?#])/;

/**
 * The address inside an `omdc://open?url=…` link, or null. expo-linking delivers the link, but its
 * `parse` decodes a query twice, which breaks an interface id with `%` or `#` in it.
 */
export function urlInAppLink(text) {
  const [, query] = /^(?:omdc:\/)?\/+open\/?\?([^#]*)/i.exec(text.trim()) ?? [];
  return new URLSearchParams(query).get("url");
}

/**
 * The form of Enter address, `{ host, port }`. It gives an endpoint with an optional `interfaceId`,
 * or `{ remoteLink }`. A port in the Host field wins over the Port field.
 */
export const addressForm = z.pipe(
  z.object({ host: z.string(), port: z.string() }),
  z.transform((form, context) => {
    function refuse(field, message) {
      context.issues.push({ code: "custom", path: [field], message, input: form[field] });
      return z.NEVER;
    }
    const text = (urlInAppLink(form.host) ?? form.host).trim();
    if (parseRemoteLink(text)) return { remoteLink: text };
    const { error, ...target } = parseAddress(text);
    if (error) return refuse("host", error);
    // A whole link means its scheme's port. A bare `http://desk` leaves it to the other field.
    const complete = ENDS_IN_PORT.test(text) || target.interfaceId;
    const port = (complete && target.port) || parsePort(form.port);
    return port ? { ...target, port } : refuse("port", PORT_RULE);
  }),
);
