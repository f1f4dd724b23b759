import * as z from "zod/mini";
import createPersistedStore from "./persisted";

const control = z.looseObject({ id: z.string(), kind: z.string(), oscAddress: z.string() });

const setup = z.object({
  id: z.string(),
  name: z.string(),
  templateId: z.nullable(z.string()),
  targetHost: z.string(),
  targetPort: z.int(),
  aspect: z.number(),
  controls: z.array(control),
  createdAt: z.number(),
  updatedAt: z.number(),
});

export default createPersistedStore("setups", {
  version: 1,
  schema: z.object({ setups: z.array(setup) }),
  initial: { setups: [] },
});
