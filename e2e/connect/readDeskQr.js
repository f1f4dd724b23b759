// Prints what a camera would read from an interface's QR code in the publish window.
// The phone's tests run it as a program, since Chromium cannot be driven from inside Jest.
import { scan } from "../desk/support.js";
import { launchBrowser } from "../support/browser.js";

const [origin, interfaceId] = process.argv.slice(2);
const browser = await launchBrowser();
try {
  const page = await browser.newPage();
  await page.goto(`${origin}/desk`);
  process.stdout.write(await scan(page.getByTestId(`qr-${interfaceId}`)));
} finally {
  await browser.close();
}
