import { requireOptionalNativeModule } from "expo";
import { startPinning, stopPinning } from "./pinning";

jest.mock("expo", () => ({ requireOptionalNativeModule: jest.fn() }));

test("pinning is asked of the native module, and a refusal is not thrown", async () => {
  const native = { start: async () => true, stop: () => Promise.reject(new Error("No activity")) };
  requireOptionalNativeModule.mockReturnValue(native);
  expect([await startPinning(), await stopPinning()]).toEqual([true, false]);
});

test("where there is no module, nothing is pinned", async () => {
  requireOptionalNativeModule.mockReturnValue(null);
  expect(await startPinning()).toBe(false);
});
