import { randomUUID } from "node:crypto";

import { buildTimestamp, buildUserSummary } from "./factories";

/** @returns {import("@/api/schema").ThreadDetail} */
export function buildThread(overrides) {
  return {
    id: randomUUID(),
    requestId: randomUUID(),
    jobId: randomUUID(),
    role: "customer",
    otherParty: buildUserSummary({ name: "Martín Silva" }),
    isReadOnly: false,
    ...overrides
  };
}

/** @returns {import("@/api/schema").MessageDetail} */
export function buildMessage(overrides) {
  return {
    id: randomUUID(),
    threadId: randomUUID(),
    jobId: null,
    senderId: randomUUID(),
    text: "Hello",
    imageUrl: null,
    sentAt: buildTimestamp(),
    ...overrides
  };
}
