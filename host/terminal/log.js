/** A title or a file's name could otherwise move the cursor or retitle the window. */
const plain = (text) => text.replace(/[^\P{Cc}\n]/gu, "\uFFFD");

export function createLog({ stdout, stderr }) {
  // Closing the program that reads our output must not stop the show.
  for (const stream of [stdout, stderr]) stream.on("error", () => {});
  const paint = (stream, style, text) =>
    stream.hasColors?.() ? text.replace(/.+/g, `\x1b[${style}m$&\x1b[0m`) : text;
  return {
    info: (text) => void stdout.write(`${plain(text)}\n`),
    warn: (text) => void stderr.write(`${paint(stderr, "33", plain(text))}\n`),
    /** White blocks on black in any theme, since not every scanner reads an inverted code. */
    picture: (text) => void stdout.write(`${paint(stdout, "97;40", text)}\n`),
  };
}
