import { useTranslation } from "react-i18next";

/** Returns the job's provider for its customer, and its customer for its provider. */
export function useOtherParty(job) {
  const { t } = useTranslation("job");
  const person = job.role === "customer" ? job.provider : job.customer;
  const name = person.name ?? t("deletedUser");
  return { ...person, name, firstName: person.name?.split(" ")[0] ?? name };
}
