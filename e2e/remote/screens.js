// Ways to use the remote screens in Chromium. A screen under the top one stays in the page, hidden.
import { PASSWORD } from "../support/relay.js";

export const PROMPT = "Sign in to open public links";

const SHOWN = { visible: true };

export const visible = (page, text) => page.getByText(text, { exact: true }).filter(SHOWN);
export const field = (page, name) => page.getByLabel(name, { exact: true }).filter(SHOWN);
export const button = (page, name) => page.getByRole("button", { name, exact: true }).filter(SHOWN);

export const tokenIn = (page) =>
  page.evaluate(() => JSON.parse(sessionStorage.getItem("omdc.sign-in"))?.token);

export async function signIn(page, { server, username = "ada", password = PASSWORD } = {}) {
  if (server) await field(page, "Server").fill(server);
  await field(page, "Username").fill(username);
  await field(page, "Password").fill(password);
  await button(page, "Sign in").tap();
}

export async function leaveSurface({ page, fingers }) {
  const { x, y, width, height } = await page.getByTestId("connection-dot").boundingBox();
  await fingers.down({ x: x + width / 2, y: y + height / 2 });
  await button(page, "Leave").waitFor();
  await fingers.up();
  await button(page, "Leave").tap();
}
