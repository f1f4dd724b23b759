export default {
  ground: "#1f1f1f",
  card: "#272829",
  raised: "#333537",
  line: "#45484b",
  mint: "#64FFDA",
  onMint: "#1f1f1f",
  text: "#FFFFFF",
  muted: "#A9AFB5",
  link: "#2196F3",
  amber: "#FFC24B",
  red: "#F44336",
  // The red above is under 4.5:1 on a card, so words get a lighter one.
  redText: "#FF8A80",
  scrim: "rgba(0, 0, 0, 0.66)",
};
