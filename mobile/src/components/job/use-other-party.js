import { useTranslation } from "react-i18next";

import { getFirstName } from "@/i18n/formats";

/** Returns the job's provider for its customer, and its customer for its provider. */
export function useOtherParty(job) {
  const { t } = useTranslation("job");
  const person = job.role === "customer" ? job.provider : job.customer;
  return { ...person, name: person.name ?? t("deletedUser"), firstName: getFirstName(person) };
}
