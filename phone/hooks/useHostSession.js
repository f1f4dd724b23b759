import { useMemo } from "react";
import { socketUrl } from "../../protocol/links.js";
import socketTransport from "../utils/session/socketTransport";
import useSession from "./useSession";

/** A session with a Host record's interface. */
export default function useHostSession(host, interfaceId, { forever } = {}) {
  const { address, port, secure } = host;
  const transport = useMemo(
    () => socketTransport({ locate: (id) => socketUrl({ address, port, secure }, id) }),
    [address, port, secure],
  );
  return useSession(transport, { interfaceId, forever });
}
