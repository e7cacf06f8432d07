const { withAndroidManifest } = require("expo/config-plugins");

/** Makes the apps that open the URL `schemes` visible to this one, on Android 11 and later. */
module.exports = function withAndroidQueries(config, { schemes }) {
  return withAndroidManifest(config, (modConfig) => {
    const [{ intent: intents }] = modConfig.modResults.manifest.queries;
    // A prebuild without --clean starts from the previous manifest.
    const declaredSchemes = intents.map((intent) => intent.data?.[0].$["android:scheme"]);
    intents.push(...schemes.filter((scheme) => !declaredSchemes.includes(scheme)).map(buildIntent));
    return modConfig;
  });
};

function buildIntent(scheme) {
  return {
    action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
    data: [{ $: { "android:scheme": scheme } }]
  };
}
