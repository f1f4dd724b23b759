import { Redirect, useLocalSearchParams } from "expo-router";
import useSetups from "../../stores/setups";

/** Calls `children` with the setup in the route's `id`. An old link leads to the list. */
export default function WithSetup({ children }) {
  const { id } = useLocalSearchParams();
  const setup = useSetups(({ setups }) => setups.find((each) => each.id === id));
  return setup ? children(setup) : <Redirect href="/standalone" />;
}
