const fontFamily = "Inter, system-ui, sans-serif";

export default {
  regular: { fontFamily, fontWeight: "400" },
  bold: { fontFamily, fontWeight: "700" },
};
