const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders.push(
  ...["protocol", "templates"].map((part) => path.join(__dirname, "..", part)),
);

module.exports = config;
