import { postJobStep } from "@/api/jobs";
import { postSafetyEvent } from "@/api/safety-events";
import { postMessage } from "@/api/threads";

/**
 * How one kind of write is ordered and sent. Both functions receive the payload with the entry's
 * `id`. `send` must be idempotent, because an attempt is repeated when its response is lost.
 *
 * @typedef {object} OutboxHandler
 * @property {(write: object) => string} getQueueKey
 * @property {(write: object) => Promise<void>} send
 * @property {string} [photoPurpose] A payload's `photoUri` is first uploaded for this purpose, and
 *   `send` receives the result as `photoUrl`.
 */

/** @satisfies {Record<string, OutboxHandler>} */
export const OUTBOX_HANDLERS = {
  chatMessage: {
    photoPurpose: "chat",
    getQueueKey: ({ threadId }) => `thread:${threadId}`,
    send: ({ id, threadId, text, photoUrl }) =>
      postMessage(threadId, { id, text, imageUrl: photoUrl })
  },
  jobPickUp: {
    getQueueKey: getJobQueueKey,
    send: ({ jobId }) => postJobStep(jobId, "pick-up")
  },
  jobCompletion: {
    photoPurpose: "proof",
    getQueueKey: getJobQueueKey,
    send: ({ jobId, photoUrl, outcome, reason }) =>
      postJobStep(jobId, "complete", outcome ? { outcome, reason } : { proofPhotoUrl: photoUrl })
  },
  safetyEvent: {
    // Each event has a queue of its own, so that it waits for no other write.
    getQueueKey: ({ id }) => `safetyEvent:${id}`,
    send: ({ id, jobId, kind, position, at }) =>
      postSafetyEvent({ id, jobId, kind, ...position, at })
  }
};

function getJobQueueKey({ jobId }) {
  return `job:${jobId}`;
}
