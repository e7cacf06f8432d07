import { useTranslation } from "react-i18next";

/**
 * `useTranslation` with `service` as the i18next context: `t("title")` reads "title_ride" for a
 * ride, and "title" for a service without a text of its own.
 */
export function useServiceTranslation(service, namespace, options) {
  const { t } = useTranslation(namespace, options);
  return { t: (key, values) => t(key, { context: service, ...values }) };
}
