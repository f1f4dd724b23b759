import { senderFor } from "../../utils/standalone/udp";
import Note from "./Note";

/** Shows only where nothing can be sent. */
export default function NeedsApp() {
  if (senderFor) return null;
  return (
    <Note>
      Playing needs the app, because a browser cannot send UDP. Setups can still be edited here.
    </Note>
  );
}
