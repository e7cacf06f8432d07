import { randomUUID } from "node:crypto";

import { buildProvider } from "./factories";

const EXPIRING_TYPES = ["criminal_record", "licence", "inspection", "insurance"];
const DOCUMENT_TYPES = ["id_front", "id_back", "face", "messaging_number", ...EXPIRING_TYPES];

const ITEM_STATES = {
  missing: {},
  pending: { submission: { status: "pending" } },
  rejected: { submission: { status: "rejected", rejectReason: "The photo is blurred" } },
  approved: { current: { status: "approved" } },
  expiring: { current: { status: "approved" }, expiresSoon: true },
  expired: { current: { status: "expired" } }
};
ITEM_STATES.renewalPending = { ...ITEM_STATES.expiring, ...ITEM_STATES.pending };
ITEM_STATES.renewalRejected = { ...ITEM_STATES.expiring, ...ITEM_STATES.rejected };
ITEM_STATES.replacementRejected = { ...ITEM_STATES.approved, ...ITEM_STATES.rejected };

/** A verified, offline provider. `states` maps a document type to a key of `ITEM_STATES`. */
export function buildVerifiedProvider({
  states = {},
  defaultState = "approved",
  ...overrides
} = {}) {
  const checklist = DOCUMENT_TYPES.map((type) => buildItem(type, states[type] ?? defaultState));
  return buildProvider({ online: false, checklist, ...overrides });
}

/** A provider who is eligible for no service. It takes the options of `buildVerifiedProvider`. */
export function buildPendingProvider(options) {
  return buildVerifiedProvider({ status: "pending", eligibleServices: [], ...options });
}

/** A provider who has chosen a service and sent nothing. */
export function buildNewProvider(options) {
  return buildPendingProvider({ defaultState: "missing", vehicle: null, ...options });
}

function buildItem(type, state) {
  const { current, submission, expiresSoon = false } = ITEM_STATES[state];
  return {
    type,
    isForRidesOnly: type === "licence" || type === "inspection",
    requiresExpiryDate: EXPIRING_TYPES.includes(type),
    current: current ? buildDocument(type, current) : null,
    submission: submission ? buildDocument(type, submission) : null,
    expiresSoon
  };
}

function buildDocument(type, overrides) {
  const isMessagingNumber = type === "messaging_number";
  return {
    id: randomUUID(),
    type,
    fileUrl: isMessagingNumber ? null : `/files/${type}`,
    phone: isMessagingNumber ? "+59899765432" : null,
    expiresAt: EXPIRING_TYPES.includes(type) ? "2040-03-15" : null,
    rejectReason: null,
    ...overrides
  };
}
