/** A phone's screen reader finds its own way back from a menu; see the web half. */
export default function keepFocus() {}
