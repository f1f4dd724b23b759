/** A host's `log` that keeps its lines. */
export function recordingLog() {
  const infos = [];
  const warnings = [];
  return { infos, warnings, info: (line) => infos.push(line), warn: (line) => warnings.push(line) };
}
