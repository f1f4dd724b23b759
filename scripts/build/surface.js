import { bundlePage } from "./bundle.js";

export const build = () =>
  bundlePage({ entry: "phone/lean/index.js", html: "phone/lean/index.html", name: "_surface" });
