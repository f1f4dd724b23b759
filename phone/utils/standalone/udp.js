import dgram from "react-native-udp";
import { toast } from "../../stores/overlays";
import createOscSender from "./oscSender";

/** Makes the sender for a setup's target. It is null where there is no UDP. */
export const senderFor = ({ targetHost, targetPort }) =>
  createOscSender({
    createSocket: () => dgram.createSocket({ type: "udp4" }),
    host: targetHost,
    port: targetPort,
    onFailure: toast,
  });
