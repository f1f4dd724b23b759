// One MIDI output port, kept open as its device comes and goes.
import { followDevice } from "./midiNames.js";

/** Shorter than a USB device takes to come back, so that no absence goes unseen. */
const CHECK_MS = 500;

/** `send` says whether the message left. `onReady` is called each time that the port opens. */
export function openMidiPort({ port, virtual }, system, { onProblem, onReady }) {
  const find = followDevice(port);
  let output = null;
  let openName = null;
  let tried = false;
  let timer;

  function fail(problem) {
    if (openName !== null) output.closePort();
    openName = null;
    onProblem(problem);
  }

  function connect() {
    const list = () =>
      Array.from({ length: output.getPortCount() }, (_, index) => output.getPortName(index));
    const found = virtual ? { name: port } : find(list());
    if (found.problem) return fail(found.problem);
    if (found.name === openName) return;
    if (openName !== null) output.closePort();
    openName = null;
    if (virtual) output.openVirtualPort(port);
    else output.openPort(found.index);
    openName = found.name;
    onProblem(null);
    onReady();
  }

  function check() {
    // Each failed try prints the library's own complaint, so only a hopeful one is repeated.
    if (!output && tried && !system.mayHaveMidi()) return;
    tried = true;
    try {
      output ??= system.createMidiOutput();
      connect();
    } catch {
      if (output) fail(`Cannot open the MIDI port "${port}". Another program may be using it.`);
      else fail("This computer has no working MIDI system.");
    }
  }

  return {
    start() {
      if (virtual && system.platform === "win32") {
        return fail("Windows has no virtual MIDI ports. Make one with loopMIDI, and name it.");
      }
      timer = system.clock.setInterval(check, CHECK_MS);
      check();
    },
    send(bytes) {
      if (openName === null) return false;
      try {
        output.sendMessage(bytes);
        return true;
      } catch {
        fail(`The MIDI port "${port}" refused a message.`);
        return false;
      }
    },
    close() {
      system.clock.clearInterval(timer);
      openName = null;
      output?.destroy();
    },
  };
}
