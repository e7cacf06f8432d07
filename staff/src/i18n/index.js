import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import en from "./en.json";
import es from "./es.json";

/** The browser's first English or Spanish locale. Its region decides date and number formats. */
export const locale = navigator.languages.find((tag) => /^(en|es)(-\w+)?$/.test(tag)) ?? "en";

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: new Intl.Locale(locale).language,
  resources: { en: { translation: en }, es: { translation: es } },
  initAsync: false,
  // React escapes interpolated values when it renders them.
  interpolation: { escapeValue: false }
});
