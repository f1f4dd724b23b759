import { CameraView, useCameraPermissions } from "expo-camera";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { AppState, Linking, StyleSheet } from "react-native";
import Button from "../common/Button";
import NoCamera from "./NoCamera";
import Viewfinder from "./Viewfinder";

const QR_ONLY = { barcodeTypes: ["qr"] };

/** The only use of the camera in the app. `onCode(text)` is called on every frame that has one. */
export default function Scanner({ onCode, onType }) {
  const [permission, , checkPermission] = useCameraPermissions({ request: true });
  const [broken, setBroken] = useState(false);
  const focused = useIsFocused();

  // The user may have been to the system's settings.
  useEffect(() => {
    const change = AppState.addEventListener(
      "change",
      (state) => state === "active" && checkPermission(),
    );
    return () => change.remove();
  }, [checkPermission]);

  if (permission && !permission.granted) {
    return (
      <NoCamera
        title="The camera is not allowed"
        detail="It is used only to scan QR codes. Allow it in the system settings, or type the address that the host shows."
        onType={onType}
      >
        <Button label="Open settings" tone="secondary" onPress={() => Linking.openSettings()} />
      </NoCamera>
    );
  }
  if (broken) {
    return (
      <NoCamera
        title="The camera did not start"
        detail="Another app may be using it. You can type the address that the host shows."
        onType={onType}
      >
        <Button label="Retry" tone="secondary" onPress={() => setBroken(false)} />
      </NoCamera>
    );
  }
  return (
    <Viewfinder onType={onType}>
      {permission && focused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onCode(data)}
          onMountError={() => setBroken(true)}
        />
      )}
    </Viewfinder>
  );
}
