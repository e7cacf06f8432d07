// Checks the Android manifest and the Info.plist that mobile/app.config.js generates.
const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const path = require("node:path");
const { describe, it } = require("node:test");

const { ios: englishTexts } = require("../mobile/src/i18n/en/native.json");
const { ios: spanishTexts } = require("../mobile/src/i18n/es/native.json");

const RELEASE_SETTINGS = {
  NODE_ENV: "production",
  EXPO_NO_DOTENV: "1",
  EXPO_PUBLIC_API_URL: "https://trato.example.org",
  GOOGLE_MAPS_ANDROID_API_KEY: "android-key",
  GOOGLE_MAPS_IOS_API_KEY: "ios-key"
};

function introspectConfig(overrides) {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: path.join(__dirname, "..", "mobile"),
    env: { ...process.env, ...RELEASE_SETTINGS, ...overrides },
    stdio: "pipe"
  });
  return JSON.parse(output)._internal.modResults;
}

const { android, ios } = introspectConfig();

describe("the Android manifest", () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  function listPermissions({ isRemoved }) {
    return manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  }

  function findMetaData(name) {
    return application["meta-data"].find(({ $ }) => $["android:name"] === name).$;
  }

  it("requests only the permissions that the app uses", () => {
    assert.deepEqual(listPermissions({ isRemoved: false }), [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
      // expo-image-picker needs it to open the camera before Android 10.
      "WRITE_EXTERNAL_STORAGE"
    ]);
  });

  it("removes the unused permissions of libraries", () => {
    assert.deepEqual(listPermissions({ isRemoved: true }), [
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "SCHEDULE_EXACT_ALARM",
      "SYSTEM_ALERT_WINDOW",
      "USE_FULL_SCREEN_INTENT"
    ]);
  });

  it("queries the URL schemes that the app opens", () => {
    const schemes = manifest.queries[0].intent.map(({ data }) => data[0].$["android:scheme"]);
    assert.deepEqual(schemes.sort(), ["geo", "https", "tel", "whatsapp"]);
  });

  it("has the Maps key", () => {
    assert.equal(findMetaData("com.google.android.geo.API_KEY")["android:value"], "android-key");
  });

  it("has the icon that device/push-gateway.js names", () => {
    assert.equal(
      findMetaData("expo.modules.location.foreground_service_icon")["android:resource"],
      "@drawable/location_foreground_service_icon"
    );
  });

  it("excludes the app's data from backups", () => {
    assert.equal(application.$["android:allowBackup"], "false");
  });
});

describe("gradle.properties", () => {
  it("lists Notifee's Maven repository", () => {
    const { value } = android.gradleProperties.find(({ key }) => key === "android.extraMavenRepos");
    assert.match(value, /@notifee\/react-native\/android\/libs/);
  });
});

describe("Info.plist", () => {
  const { infoPlist } = ios;

  it("has location as its only background mode", () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ["location"]);
  });

  it("describes only the permissions that the app uses", () => {
    const descriptions = Object.entries(infoPlist).filter(
      // expo-dev-launcher adds the local network key, and strips it from a release.
      ([key]) => key.endsWith("UsageDescription") && key !== "NSLocalNetworkUsageDescription"
    );
    assert.deepEqual(Object.fromEntries(descriptions), englishTexts);
  });

  it("has each description in Spanish", () => {
    assert.deepEqual(Object.keys(spanishTexts), Object.keys(englishTexts));
  });

  it("queries the URL schemes that the app opens", () => {
    assert.deepEqual(infoPlist.LSApplicationQueriesSchemes, ["tel", "whatsapp"]);
  });

  it("has the Maps key", () => {
    assert.equal(infoPlist.GMSApiKey, "ios-key");
  });

  it("requires HTTPS outside the local network", () => {
    assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });
});

describe("a release build", () => {
  it("fails with the names of the missing settings", () => {
    assert.throws(
      () => introspectConfig({ EXPO_PUBLIC_API_URL: "", GOOGLE_MAPS_IOS_API_KEY: "" }),
      /needs EXPO_PUBLIC_API_URL, GOOGLE_MAPS_IOS_API_KEY\./
    );
  });

  it("fails with an API URL that is not HTTPS", () => {
    assert.throws(
      () => introspectConfig({ EXPO_PUBLIC_API_URL: "http://trato.example.org" }),
      /EXPO_PUBLIC_API_URL=http:\/\/trato.example.org must start with https/
    );
  });
});
