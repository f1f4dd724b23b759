// A double of expo-camera's native module, under the library's own JavaScript:
// jest.mock("expo-camera/build/ExpoCameraManager", () => require("./support/camera"));
import { screen } from "@testing-library/react-native";

const views = () =>
  screen.UNSAFE_root.findAll(({ type }) => /ExpoCamera/.test(typeof type === "string" && type));

let frames = 0;

export const camera = {
  /** "undetermined" until the user has been asked, and then their `answer`. */
  status: "undetermined",
  answer: "granted",
  prompts: 0,
  reset: (answer = "granted") =>
    Object.assign(camera, { status: "undetermined", answer, prompts: 0 }),
  isOn: () => views().length > 0,
  failToStart: () => views()[0].props.onMountError({ nativeEvent: { message: "in use" } }),
  /** Some frames with that code in them. A hand shakes, so the library's own throttle lets each by. */
  show(data, count = 5) {
    const { onBarcodeScanned } = views()[0].props;
    for (let frame = 0; frame < count; frame++) {
      onBarcodeScanned({
        nativeEvent: { type: "qr", data, cornerPoints: [{ x: frames++, y: 0 }] },
      });
    }
  },
};

async function getCameraPermissionsAsync() {
  const { status } = camera;
  return {
    status,
    granted: status === "granted",
    canAskAgain: status !== "denied",
    expires: "never",
  };
}

export default {
  getCameraPermissionsAsync,
  requestCameraPermissionsAsync() {
    if (camera.status === "undetermined") {
      camera.prompts++;
      camera.status = camera.answer;
    }
    return getCameraPermissionsAsync();
  },
};
