import { bundlePage } from "./bundle.js";

export const build = () =>
  bundlePage({ entry: "desk/main.js", html: "desk/index.html", name: "_desk" });
