/**
 * One row of the checklist: a document, or the vehicle.
 *
 * @typedef {Partial<import("@/api/schema").ChecklistItem> & ItemFields} Item
 *
 * @typedef {object} ItemFields
 * @property {"missing" | "blocked" | "pending" | "rejected" | "approved" | "expiring" | "expired"} state
 * @property {boolean} isRequired False for a ride document of a provider who offers no rides.
 */

const ITEM_ORDER = [
  "id_front",
  "id_back",
  "face",
  "messaging_number",
  "criminal_record",
  "vehicle",
  "insurance",
  "licence",
  "inspection"
];

/** The documents that describe the current vehicle. Replacing the vehicle retires them. */
export const VEHICLE_DOCUMENT_TYPES = ["insurance", "inspection"];

// The states that wait for the provider, most urgent first.
const ACTIONABLE_STATES = ["expired", "rejected", "expiring", "missing"];

/**
 * Returns the provider's checklist in display order, the item to send next, and the overall stage.
 *
 * @param {import("@/api/schema").ProviderDetail} provider
 */
export function summarizeVerification(provider) {
  const items = listItems(provider);
  const requiredItems = items.filter((item) => item.isRequired);
  const [nextItem] = ACTIONABLE_STATES.flatMap((state) =>
    requiredItems.filter((item) => item.state === state)
  );
  return { items, requiredItems, nextItem, stage: getStage(provider, nextItem) };
}

/** @param {Item} item */
export function getItemPath({ type }) {
  if (type === "vehicle") return "/onboarding/vehicle";
  if (type === "messaging_number") return "/onboarding/messaging-number";
  return `/onboarding/documents/${type}`;
}

/** @returns {Item[]} */
function listItems({ checklist, vehicle, services }) {
  const vehicleItem = {
    type: "vehicle",
    state: vehicle ? "approved" : "missing",
    isRequired: true
  };
  const documentItems = checklist.map((item) => ({
    ...item,
    state: getDocumentState(item, vehicle),
    isRequired: !item.isForRidesOnly || services.includes("ride")
  }));
  return [vehicleItem, ...documentItems].sort(
    (first, second) => ITEM_ORDER.indexOf(first.type) - ITEM_ORDER.indexOf(second.type)
  );
}

function getDocumentState({ type, current, submission, expiresSoon }, vehicle) {
  if (submission) return submission.status;
  if (current) return expiresSoon ? "expiring" : current.status;
  return !vehicle && VEHICLE_DOCUMENT_TYPES.includes(type) ? "blocked" : "missing";
}

function getStage({ status, services, eligibleServices }, nextItem) {
  if (status === "suspended") return "suspended";
  if (services.length === 0) return "notStarted";
  if (eligibleServices.length === services.length) return nextItem ? "renewalDue" : "verified";
  if (eligibleServices.length > 0) return "verifiedExceptRides";
  if (!nextItem) return "inReview";
  return nextItem.state === "missing" ? "incomplete" : "actionNeeded";
}
