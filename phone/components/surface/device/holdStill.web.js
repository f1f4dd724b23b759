const STILL = `
html, body { overflow: hidden; overscroll-behavior: none }
:where(:not(input, textarea)) { touch-action: none; user-select: none !important; -webkit-user-select: none !important;
  -webkit-touch-callout: none; -webkit-tap-highlight-color: transparent }
[role="dialog"] *, [role="alertdialog"] * { touch-action: pan-y }`;

/** Turns off the browser's zoom, scroll, selection, menu and pull to reload. Gives the way back. */
export default function holdStill() {
  const sheet = document.head.appendChild(document.createElement("style"));
  sheet.textContent = STILL;
  const listening = new AbortController();
  const options = { signal: listening.signal, passive: false };
  const refuse = (event) => event.preventDefault();
  // `gesturestart` is Safari's pinch, and a wheel with Ctrl is a trackpad's.
  for (const type of ["contextmenu", "dragstart", "gesturestart"]) {
    addEventListener(type, refuse, options);
  }
  addEventListener("wheel", (event) => event.ctrlKey && refuse(event), options);
  return () => {
    listening.abort();
    sheet.remove();
  };
}
