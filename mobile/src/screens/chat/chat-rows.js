import dayjs from "dayjs";

/**
 * @typedef {object} ChatRow
 * @property {string} id
 * @property {string} text
 * @property {string | null} [imageUrl]
 * @property {string | null} [photoUri] The local photo of a message that is not sent yet.
 * @property {string} sentAt
 * @property {"received" | "sent" | "sending" | "queued" | "failed"} status
 * @property {{ code: string } | null} [error]
 * @property {boolean} startsDay
 */

/**
 * Merges a thread's stored `messages` (newest first) and its outbox `entries`, oldest first.
 *
 * @returns {ChatRow[]}
 */
export function buildChatRows({ messages, entries, userId }) {
  const storedRows = messages
    .map((message) => ({ ...message, status: message.senderId === userId ? "sent" : "received" }))
    .reverse();

  // An entry whose response was lost is in both lists until its next attempt.
  const storedIds = new Set(messages.map(({ id }) => id));
  const isQueueWaiting = entries.some(({ error, failureCount }) => !error && failureCount > 0);
  const pendingStatus = isQueueWaiting ? "queued" : "sending";
  const unsentRows = entries
    .filter(({ id }) => !storedIds.has(id))
    .map(({ id, payload, error }) => ({
      ...payload,
      id,
      error,
      status: error ? "failed" : pendingStatus
    }));

  return [...storedRows, ...unsentRows].map((row, index, rows) => ({
    ...row,
    startsDay: index === 0 || !dayjs(row.sentAt).isSame(rows[index - 1].sentAt, "day")
  }));
}
