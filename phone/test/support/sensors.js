// A double of expo-sensors. `emit(event)` delivers what the native module would.
function sensor() {
  const listeners = new Set();
  const self = {
    available: true,
    isAvailableAsync: async () => self.available,
    setUpdateInterval: jest.fn(),
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    getListenerCount: () => listeners.size,
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
  return self;
}

export const Accelerometer = sensor();
export const Gyroscope = sensor();
export const DeviceMotion = sensor();
