import { needs } from "../../../e2e/support/needs.js";

/** Jest's `test`, or where a program is missing `test.skip`, after a line on how to get it. */
export default function testNeeding(...programs) {
  const { skip } = needs(...programs);
  if (!skip) return test;
  process.stderr.write(`Skipping in ${expect.getState().testPath}: ${skip}\n`);
  return test.skip;
}
