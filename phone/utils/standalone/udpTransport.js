import { isMomentary, isOn, isSwitch } from "../../../protocol/controls.js";
import { oscMessage } from "../../../protocol/sends.js";

/**
 * A session's transport (see session/socketTransport.js) that stands in for a host: it gives the
 * setup as a layout once the socket is open, sends each touch as OSC, and answers it.
 *
 * `rest()` gives up the socket, after what is waiting to be sent, and hands the controls with their
 * last values to `onRest`. The end of a connection does the same.
 */
export default function udpTransport({ setup, sender, onRest }) {
  const controls = new Map(setup.controls.map((control) => [control.id, { ...control }]));

  function remember(control, { v, v2 }) {
    if (isMomentary(control)) return;
    control.value = v;
    if (v2 !== undefined) control.value2 = v2;
  }

  /** Resolves to what the control should show. */
  async function play(touch) {
    const control = controls.get(touch.id);
    const message = oscMessage({ address: control.oscAddress }, control, touch);
    if (control.kind === "toggle") {
      // A toggle stays lit, so it must not claim a change that never left the phone.
      if (!(await sender.press(control.id, message))) return { v: control.value };
    } else if (!isSwitch(control)) sender.stream(control.id, message);
    else if (isOn(control, touch.v)) sender.press(control.id, message);
    else sender.release(control.id, message);
    remember(control, touch);
    return touch;
  }

  const current = () => [...controls.values()].map((control) => ({ ...control }));

  function rest() {
    sender.close();
    onRest(current());
  }

  return {
    rest,
    open({ onMessage, onClose }) {
      let closed = false;
      sender.open().then((opened) => {
        if (closed) return;
        if (!opened) return onClose({ reason: "Cannot open a network socket" });
        onMessage({
          t: "layout",
          rev: 1,
          title: setup.name,
          aspect: setup.aspect,
          controls: current(),
        });
      });
      return {
        async send(touch) {
          const { v, v2 } = await play(touch);
          if (!closed) onMessage({ t: "set", id: touch.id, v, v2 });
        },
        close() {
          closed = true;
          rest();
        },
      };
    },
  };
}
