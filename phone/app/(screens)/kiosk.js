import Screen from "../../components/common/Screen";

export default function Kiosk() {
  return <Screen title="Kiosk" />;
}
