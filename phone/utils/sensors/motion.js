import { Accelerometer, DeviceMotion, Gyroscope } from "expo-sensors";
import { Platform } from "react-native";

// Android delivers under the rate asked for, so this asks for more than any axis sends.
const INTERVAL_MS = 10;

const degrees = (radians) => (radians * 180) / Math.PI;

// Readings follow Android and the W3C: lying face up, Z is +1 g, and yaw is 0 when the top of the
// device points north. iOS reports gravity with the other sign, and its yaw is 0 when the right
// edge points north.
const fromIos = () => Platform.OS === "ios";

const SOURCES = {
  accelerometer: {
    sensor: Accelerometer,
    read({ x, y, z }) {
      const sign = fromIos() ? -1 : 1;
      return { accX: sign * x, accY: sign * y, accZ: sign * z };
    },
  },
  // Not DeviceMotion's rotationRate, whose axes differ between the two systems.
  gyroscope: {
    sensor: Gyroscope,
    read: ({ x, y, z }) => ({ gyrX: degrees(x), gyrY: degrees(y), gyrZ: degrees(z) }),
  },
  orientation: {
    sensor: DeviceMotion,
    read({ rotation }) {
      // Android's first events have no rotation yet.
      if (!rotation) return {};
      const yaw = degrees(rotation.alpha) + (fromIos() ? 90 : 0);
      return {
        pitch: degrees(rotation.beta),
        roll: degrees(rotation.gamma),
        yaw: yaw > 180 ? yaw - 360 : yaw,
      };
    },
  },
};

/**
 * Calls `onReading({ axis: value })` in g, °/s and °, and `onMissing(id)` for a sensor that the
 * device lacks. Gives the way to stop.
 */
export default function watchMotion({ onReading, onMissing }) {
  const subscriptions = Object.entries(SOURCES).map(([id, { sensor, read }]) => {
    sensor.isAvailableAsync().then((available) => available || onMissing(id));
    sensor.setUpdateInterval(INTERVAL_MS);
    return sensor.addListener((event) => onReading(read(event)));
  });
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
