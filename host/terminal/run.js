import { defaultFolder } from "../folder/identity.js";
import { startHost } from "../start.js";
import { printAddresses } from "./addresses.js";
import { createLog } from "./log.js";

// SIGHUP is the terminal's window being closed, on Windows too.
const QUIT_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP", "SIGBREAK"];

// The releases go first, so what hangs after this long is a disk or a network that is gone.
const QUIT_MS = 4000;

async function openBrowser(url) {
  const { default: open } = await import("open");
  // With no browser to open, the address is in the terminal.
  await open(url).then(
    (child) => child.on("error", () => {}),
    () => {},
  );
}

/** Runs a host in this terminal until it is told to quit. */
export async function runHost({ folder = defaultFolder(), open, ...options }) {
  const log = createLog(process);
  const host = await startHost({ ...options, folder, log });

  let quitting = false;
  async function quit() {
    // `npm start` passes on the Ctrl+C that the terminal has already sent.
    if (quitting) return;
    quitting = true;
    setTimeout(() => process.exit(1), QUIT_MS);
    await host.close();
    process.exit(0);
  }
  for (const signal of QUIT_SIGNALS) process.on(signal, quit);
  // A fault in one part is no reason to freeze every fader and leave every button down.
  process.on("uncaughtException", (error) => log.warn(`Unexpected fault: ${error?.stack}`));

  log.info(`${host.name} is serving ${host.folder}`);
  printAddresses(host);
  host.discovery.on("addresses", () => {
    log.info("\nThis computer's addresses have changed.");
    printAddresses(host);
  });
  if (open && process.stdout.isTTY) await openBrowser(host.deskUrl);
}
