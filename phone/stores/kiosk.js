import * as z from "zod/mini";
import createPersistedStore from "./persisted";

export default createPersistedStore("kiosk", {
  version: 1,
  schema: z.object({ enabled: z.boolean() }),
  initial: { enabled: false },
});
