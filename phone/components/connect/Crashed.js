import Button from "../common/Button";
import Screen from "../common/Screen";
import Advice from "./Advice";

/** Takes the place of a screen that threw, which would otherwise leave a blank app in mid-show. */
export default function Crashed({ error, retry }) {
  return (
    <Screen title="Something went wrong">
      <Advice
        title="This screen could not be shown"
        detail={error.message}
        tips={["Your hosts, setups and settings are safe."]}
      />
      <Button label="Try again" onPress={retry} />
    </Screen>
  );
}
