import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";
import { PAGES, ROOT } from "./paths.js";

/**
 * Builds dist/pages/<name>/index.html from the app's own components, on Preact. `entry` and `html`
 * are paths from the project's root. The script, and any CSS that it imports, go inside the page,
 * so that opening it takes one request.
 */
export async function bundlePage({ entry, html, name }) {
  const folder = path.join(PAGES, name);
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outdir: folder,
    write: false,
    bundle: true,
    minify: true,
    target: "es2022",
    jsx: "automatic",
    loader: { ".js": "jsx" },
    resolveExtensions: [".web.js", ".js", ".json"],
    alias: {
      "react-native": "react-native-web",
      react: "preact/compat",
      "react-dom": "preact/compat",
    },
    define: { "process.env.NODE_ENV": '"production"', __DEV__: "false", global: "globalThis" },
  });
  const inline = (tag, extension) =>
    outputFiles
      .filter((file) => file.path.endsWith(extension))
      .map(({ text }) => `<${tag}>${text}</${tag}>`)
      .join("");
  // Given as functions, since `$` has a meaning in a replacement string.
  const page = (await readFile(path.resolve(ROOT, html), "utf8"))
    .replace("</body>", (end) => inline("script", ".js") + end)
    .replace("</head>", (end) => inline("style", ".css") + end);
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, "index.html"), page);
}
