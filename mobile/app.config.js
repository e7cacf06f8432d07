const path = require("node:path");

const { ios: permissionTexts } = require("./src/i18n/en/native.json");

const APPLICATION_ID = "uy.trato.app";
const BACKGROUND_COLOR = "#0A0F1C";
const NOTIFEE_DIRECTORY = path.dirname(require.resolve("@notifee/react-native/package.json"));

// Expo sets NODE_ENV=production whenever it bundles a release.
if (process.env.NODE_ENV === "production") checkReleaseSettings(process.env);

function checkReleaseSettings(settings) {
  const requiredNames = [
    "EXPO_PUBLIC_API_URL",
    "GOOGLE_MAPS_ANDROID_API_KEY",
    "GOOGLE_MAPS_IOS_API_KEY"
  ];
  const missingNames = requiredNames.filter((name) => !settings[name]);
  if (missingNames.length > 0) {
    throw new Error(`A release build needs ${missingNames.join(", ")}. See docs/phone.md.`);
  }
  const { EXPO_PUBLIC_API_URL: apiUrl } = settings;
  if (!apiUrl.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl} must start with https:// in a release build.`);
  }
}

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Trato",
  slug: "trato",
  scheme: "trato",
  version: require("./package.json").version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icon.png",
  locales: { en: "./src/i18n/en/native.json", es: "./src/i18n/es/native.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      LSApplicationQueriesSchemes: ["tel", "whatsapp"],
      // A development build reaches Metro and the server over plain HTTP on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true }
    }
  },
  android: {
    package: APPLICATION_ID,
    // AsyncStorage holds chat, addresses and positions.
    allowBackup: false,
    permissions: [
      "android.permission.POST_NOTIFICATIONS",
      // expo-task-manager schedules persisted jobs, and crashes without this permission.
      "android.permission.RECEIVE_BOOT_COMPLETED"
    ],
    // Expo's template and Notifee declare these for features that the app does not use.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_FULL_SCREEN_INTENT"
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundImage: "./assets/adaptive-icon-background.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png"
    }
  },
  plugins: [
    "expo-router",
    "./plugins/without-background-fetch",
    ["./plugins/with-android-queries", { schemes: ["geo", "tel", "whatsapp"] }],
    [
      "expo-build-properties",
      { android: { extraMavenRepos: [path.join(NOTIFEE_DIRECTORY, "android/libs")] } }
    ],
    ["expo-localization", { supportedLocales: ["en", "es"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 96, backgroundColor: BACKGROUND_COLOR }
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false
      }
    ],
    [
      "expo-camera",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false
      }
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/notification-icon.png"
      }
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY
      }
    ]
  ]
};
