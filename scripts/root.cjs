// The repository's folder. CommonJS, because Jest has no import.meta and test helpers need it there.
module.exports = require("node:path").join(__dirname, "..");
