const { withAndroidManifest } = require("expo/config-plugins");

const FEATURES = ["camera", "camera.autofocus", "wifi"];

/** Android takes a permission to mean that its hardware is required. A wired wall panel has neither. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest["uses-feature"] = FEATURES.map((feature) => ({
      $: { "android:name": `android.hardware.${feature}`, "android:required": "false" },
    }));
    return mod;
  });
