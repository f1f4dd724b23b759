/** Nothing waits for the files: text shows in the system's font until the host has sent them. */
export default async function loadFonts() {
  for (const weight of ["400", "700"]) {
    const source = `url(/_fonts/inter-${weight}.woff2)`;
    document.fonts.add(new FontFace("Inter", source, { weight, display: "swap" }));
  }
}
