const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * On a managed tablet whose owner has allowed this app to lock the screen, it starts pinned, with
 * no question. Everywhere else modules/screen-pinning asks when the kiosk opens.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity.$["android:lockTaskMode"] = "if_whitelisted";
    return mod;
  });
