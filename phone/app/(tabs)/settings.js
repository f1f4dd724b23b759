import Screen from "../../components/common/Screen";

export default function Settings() {
  return <Screen title="Settings" />;
}
