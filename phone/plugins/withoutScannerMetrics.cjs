const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const TRANSPORT = "com.google.android.datatransport.runtime";
const UPLOADERS = {
  service: [
    `${TRANSPORT}.backends.TransportBackendDiscovery`,
    `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
};

/**
 * On Android expo-camera reads QR codes with ML Kit, which uploads usage metrics to Google and has
 * no switch for that. This keeps the parts that schedule and send them out of the merged manifest.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [tag, names] of Object.entries(UPLOADERS)) {
      const others = (application[tag] ?? []).filter(({ $ }) => !names.includes($["android:name"]));
      const removals = names.map((name) => ({
        $: { "android:name": name, "tools:node": "remove" },
      }));
      application[tag] = [...others, ...removals];
    }
    return mod;
  });
