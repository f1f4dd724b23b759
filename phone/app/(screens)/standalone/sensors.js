import SensorPanel from "../../../components/sensors/SensorPanel";
import WithSetup from "../../../components/standalone/WithSetup";

export default function Sensors() {
  return <WithSetup>{(setup) => <SensorPanel setup={setup} />}</WithSetup>;
}
