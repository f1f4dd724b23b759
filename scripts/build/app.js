import { expo } from "./expo.js";
import { APP } from "./paths.js";

export const build = () => expo(["export", "--platform", "web", "--output-dir", APP]);
