import { en } from "@/i18n/en";
import { es } from "@/i18n/es";

/** Replaces each text in `resource` with the sorted list of its placeholders. */
function extractPlaceholders(resource) {
  if (typeof resource === "string") return (resource.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, extractPlaceholders(value)])
  );
}

it.each(Object.keys(en))(
  "has the same keys and placeholders in both languages of %s",
  (namespace) => {
    expect(extractPlaceholders(es[namespace])).toEqual(extractPlaceholders(en[namespace]));
  }
);

it.each([
  ["es", "es"],
  ["en", "en"],
  ["pt", "en"]
])("maps the phone language %s to %s", (languageCode, expectedLanguage) => {
  jest.doMock("expo-localization", () => ({ getLocales: () => [{ languageCode }] }));

  jest.isolateModules(() => {
    expect(jest.requireActual("@/i18n").i18n.language).toBe(expectedLanguage);
  });
});
