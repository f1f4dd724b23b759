/** `reach` is the reading at either end of an axis's first input range. */
export const SENSORS = [
  {
    id: "accelerometer",
    title: "Accelerometer",
    unit: "g",
    unitName: "g",
    decimals: 2,
    axes: [
      { axis: "accX", label: "Acc X", oscAddress: "/acc/x", reach: 1 },
      { axis: "accY", label: "Acc Y", oscAddress: "/acc/y", reach: 1 },
      { axis: "accZ", label: "Acc Z", oscAddress: "/acc/z", reach: 1 },
    ],
  },
  {
    id: "gyroscope",
    title: "Gyroscope",
    unit: "°/s",
    unitName: "degrees a second",
    decimals: 0,
    axes: [
      { axis: "gyrX", label: "Gyro X", oscAddress: "/gyro/x", reach: 360 },
      { axis: "gyrY", label: "Gyro Y", oscAddress: "/gyro/y", reach: 360 },
      { axis: "gyrZ", label: "Gyro Z", oscAddress: "/gyro/z", reach: 360 },
    ],
  },
  {
    id: "orientation",
    title: "Orientation",
    unit: "°",
    unitName: "degrees",
    decimals: 1,
    axes: [
      { axis: "pitch", label: "Pitch", oscAddress: "/pitch", reach: 90 },
      { axis: "roll", label: "Roll", oscAddress: "/roll", reach: 180 },
      { axis: "yaw", label: "Yaw", oscAddress: "/yaw", reach: 180 },
    ],
  },
];

export const AXES = SENSORS.flatMap(({ axes, unitName }) =>
  axes.map((axis) => ({ ...axis, unitName })),
);
