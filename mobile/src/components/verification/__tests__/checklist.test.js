import { summarizeVerification } from "@/components/verification/checklist";
import {
  buildNewProvider,
  buildPendingProvider,
  buildVerifiedProvider
} from "@test/verification-factories";

const COURIER = { services: ["parcel"], eligibleServices: ["parcel"] };
const NO_LICENCE = { states: { licence: "missing" } };

it.each([
  ["notStarted", buildNewProvider({ services: [], checklist: [] })],
  ["incomplete", buildNewProvider()],
  ["inReview", buildPendingProvider({ defaultState: "pending" })],
  ["actionNeeded", buildPendingProvider({ states: { face: "rejected" } })],
  ["actionNeeded", buildPendingProvider({ states: { insurance: "expired" } })],
  ["verified", buildVerifiedProvider({ ...COURIER, ...NO_LICENCE })],
  ["verified", buildVerifiedProvider({ states: { insurance: "renewalPending" } })],
  ["verified", buildVerifiedProvider({ states: { id_front: "replacementRejected" } })],
  ["inReview", buildPendingProvider({ states: { face: "pending", insurance: "expiring" } })],
  ["renewalDue", buildVerifiedProvider({ states: { insurance: "expiring" } })],
  [
    "verifiedExceptRides",
    buildVerifiedProvider({ ...COURIER, ...NO_LICENCE, services: ["ride", "parcel"] })
  ],
  ["suspended", buildPendingProvider({ status: "suspended" })]
])("derives stage=%s (case %#)", (expectedStage, provider) => {
  expect(summarizeVerification(provider).stage).toBe(expectedStage);
});

it.each([
  [{}, "id_front"],
  [{ id_front: "pending" }, "id_back"],
  [{ face: "rejected" }, "face"],
  [{ face: "rejected", licence: "expired" }, "licence"]
])("chooses the next item for the states %j", (states, expectedType) => {
  expect(summarizeVerification(buildNewProvider({ states })).nextItem.type).toBe(expectedType);
});

it("blocks the insurance and the inspection until there is a vehicle", () => {
  const { items } = summarizeVerification(buildNewProvider());

  const blockedItems = items.filter(({ state }) => state === "blocked");

  expect(blockedItems.map(({ type }) => type)).toEqual(["insurance", "inspection"]);
});
