import { StyleSheet, View } from "react-native";
import Button from "../common/Button";
import Headline from "./Headline";

/** Stands in for the scanner and says why. `children` are further ways out. */
export default function NoCamera({ title, detail, onType, children }) {
  return (
    <>
      <View style={styles.middle}>
        <Headline icon="camera-off" title={title} detail={detail} />
      </View>
      <Button label="Type address" onPress={onType} />
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: "center" },
});
