import path from "node:path";
import root from "../root.cjs";

export const ROOT = root;
export const PHONE = path.join(ROOT, "phone");
export const DIST = path.join(ROOT, "dist");

/** The whole app, served at `/`. */
export const APP = path.join(DIST, "app");

/** The lean page, the desk and the fonts. Each has a folder whose `_` keeps it off the app's routes. */
export const PAGES = path.join(DIST, "pages");
