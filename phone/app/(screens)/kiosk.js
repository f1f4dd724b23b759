import KioskView from "../../components/kiosk/KioskView";
import useKiosk from "../../stores/kiosk";

export default function Kiosk() {
  const host = useKiosk((kiosk) => kiosk.host);
  const interfaceId = useKiosk((kiosk) => kiosk.interfaceId);
  return host && <KioskView host={host} interfaceId={interfaceId ?? undefined} />;
}
