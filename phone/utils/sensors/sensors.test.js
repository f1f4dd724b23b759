import fc from "fast-check";
import { Platform } from "react-native";
import { Accelerometer, DeviceMotion, Gyroscope } from "../../test/support/sensors";
import watchMotion from "./motion";
import streamAxes from "./streamAxes";

jest.mock("expo-sensors", () => require("../../test/support/sensors"));

afterEach(() => jest.restoreAllMocks());

const radians = (degrees) => (degrees * Math.PI) / 180;

function readOn(system, emit) {
  jest.replaceProperty(Platform, "OS", system);
  const readings = {};
  const stop = watchMotion({ onReading: (values) => Object.assign(readings, values) });
  emit();
  stop();
  return readings;
}

describe("one pose reads the same on both systems", () => {
  // The top is raised by 30° and points south-east, and the device turns about its Z axis.
  const raw = {
    android: { gravity: { x: 0, y: 0.5, z: 0.866 }, alpha: -135 },
    ios: { gravity: { x: 0, y: -0.5, z: -0.866 }, alpha: 135 },
  };
  test.each(Object.keys(raw))("%s", (system) => {
    const readings = readOn(system, () => {
      Accelerometer.emit(raw[system].gravity);
      Gyroscope.emit({ x: 0, y: 0, z: Math.PI });
      DeviceMotion.emit({
        rotation: { alpha: radians(raw[system].alpha), beta: radians(30), gamma: 0 },
      });
    });
    const expected = {
      accX: 0,
      accY: 0.5,
      accZ: 0.866,
      gyrX: 0,
      gyrY: 0,
      gyrZ: 180,
      pitch: 30,
      roll: 0,
      yaw: -135,
    };
    for (const [axis, value] of Object.entries(expected)) expect(readings[axis]).toBeCloseTo(value);
  });
});

test("an early event without a rotation gives no reading", () => {
  expect(readOn("android", () => DeviceMotion.emit({ interval: 10 }))).toEqual({});
});

describe("rates", () => {
  function streamed(rateHz, gaps, reading = 0) {
    const mapping = {
      axis: "pitch",
      enabled: true,
      inMin: -1,
      inMax: 1,
      outMin: 0,
      outMax: 1,
      rateHz,
    };
    const times = [];
    let time = 0;
    const take = streamAxes([mapping], { stream: () => times.push(time) }, () => time);
    for (const gap of gaps) {
      time += gap;
      take({ pitch: reading });
    }
    return { times, seconds: time / 1000 };
  }

  test("an axis keeps its rate, whatever the pace and jitter of the readings", () => {
    const gaps = fc.array(fc.integer({ min: 5, max: 16 }), { minLength: 600, maxLength: 600 });
    const keepsRate = fc.property(fc.integer({ min: 10, max: 60 }), gaps, (rateHz, list) => {
      const { times, seconds } = streamed(rateHz, list);
      expect(Math.abs(times.length - rateHz * seconds)).toBeLessThanOrEqual(2);
    });
    fc.assert(keepsRate, { seed: 6 });
  });

  test("readings that come once a frame, early and late by turns, still make 60 Hz", () => {
    const gaps = Array.from({ length: 600 }, (_, frame) => 1000 / 60 + (frame % 2 ? 3 : -3));
    expect(streamed(60, gaps).times.length).toBeGreaterThanOrEqual(598);
  });

  test("a pause is not made up for with a burst", () => {
    expect(streamed(10, [5000, ...Array(9).fill(10)]).times.length).toBeLessThanOrEqual(2);
  });

  test("a reading that is no number is not sent", () => {
    expect(streamed(60, [20, 20], NaN).times).toEqual([]);
  });
});
