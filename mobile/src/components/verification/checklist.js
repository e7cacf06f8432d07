/**
 * One row of the checklist: a document, or the vehicle.
 *
 * @typedef {Partial<import("@/api/schema").ChecklistItem> & ItemFields} Item
 *
 * @typedef {object} ItemFields
 * @property {"missing" | "blocked" | "pending" | "rejected" | "approved" | "expiring" | "expired"} state
 * @property {boolean} isDone A valid document is in force, whatever the state of its replacement.
 * @property {boolean} isRequired False for a ride document of a provider who offers no rides.
 */

/** The item types of each section of the checklist. */
export const SECTIONS = {
  identity: ["id_front", "id_back", "face", "messaging_number", "criminal_record"],
  vehicle: ["vehicle", "insurance"],
  rides: ["licence", "inspection"]
};

const ITEM_ORDER = Object.values(SECTIONS).flat();

/** The documents that describe the current vehicle. Replacing the vehicle retires them. */
export const VEHICLE_DOCUMENT_TYPES = ["insurance", "inspection"];

// The states in which an unfinished item waits for the provider, most urgent first.
const ACTIONABLE_STATES = ["expired", "rejected", "missing"];

/**
 * Returns the provider's checklist in display order, the item to send next, and the overall stage.
 *
 * @param {import("@/api/schema").ProviderDetail} provider
 */
export function summarizeVerification(provider) {
  const items = listItems(provider);
  const requiredItems = items.filter((item) => item.isRequired);
  const actionableItems = ACTIONABLE_STATES.flatMap((state) =>
    requiredItems.filter((item) => !item.isDone && item.state === state)
  );
  const itemsToRenew = requiredItems.filter((item) => item.expiresSoon && item.state !== "pending");
  const nextItem = actionableItems[0] ?? itemsToRenew[0];
  return { items, requiredItems, itemsToRenew, nextItem, stage: getStage(provider, nextItem) };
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
    isDone: Boolean(vehicle),
    isRequired: true
  };
  const documentItems = checklist.map((item) => ({
    ...item,
    state: getDocumentState(item, vehicle),
    isDone: item.current?.status === "approved",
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
  if (!nextItem || nextItem.isDone) return "inReview";
  return nextItem.state === "missing" ? "incomplete" : "actionNeeded";
}
