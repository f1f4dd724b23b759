import { router } from "expo-router";
import colors from "../../assets/constants/colors";
import Row from "../common/Row";

export default function DeleteRemoteData() {
  return (
    <Row
      icon="cloud-off"
      title="Request remote data deletion"
      color={colors.redText}
      onPress={() => router.navigate("/remote")}
    />
  );
}
