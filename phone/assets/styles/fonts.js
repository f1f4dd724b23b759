export default {
  regular: { fontFamily: "Inter_400Regular" },
  bold: { fontFamily: "Inter_700Bold" },
};
