import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./en";
import { es } from "./es";

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: getLocales()[0].languageCode === "es" ? "es" : "en",
  fallbackLng: "en",
  resources: { en, es },
  defaultNS: "common",
  initAsync: false,
  // React Native renders interpolated values as text, never as markup.
  interpolation: { escapeValue: false }
});
