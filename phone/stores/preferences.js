import * as z from "zod/mini";
import { DEFAULT_PORT } from "../../protocol/links.js";
import createPersistedStore from "./persisted";

export default createPersistedStore("preferences", {
  version: 1,
  schema: z.object({
    haptics: z.boolean(),
    keepAwake: z.boolean(),
    defaultPort: z.int(),
    discovery: z.boolean(),
    onboarded: z.boolean(),
  }),
  initial: {
    haptics: true,
    keepAwake: true,
    defaultPort: DEFAULT_PORT,
    discovery: true,
    onboarded: false,
  },
});
