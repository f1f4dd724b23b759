import Screen from "../../components/common/Screen";

export default function Standalone() {
  return <Screen title="Standalone" />;
}
