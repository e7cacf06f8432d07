import { randomUUID } from "expo-crypto";

import { postFile } from "@/api/files";
import { subscribeToSignOut } from "@/state/auth-store";

import { OUTBOX_HANDLERS } from "./handlers";
import {
  addEntry,
  listQueuedEntries,
  removeEntry,
  updateEntry,
  useOutboxStore
} from "./outbox-store";

/** The promise of each queue that is being sent, by queue key. */
const activeFlushes = new Map();
let uploadFile;
let photoStore;

subscribeToSignOut(() => photoStore?.deleteAllPhotos());

/**
 * Sets the adapters for code that runs outside React. Call it before any flush.
 *
 * @param {import("@/adapters").UploadFileAdapter} uploadFileAdapter
 * @param {import("@/adapters").PhotoStoreAdapter} photoStoreAdapter
 */
export function configureOutbox(uploadFileAdapter, photoStoreAdapter) {
  uploadFile = uploadFileAdapter;
  photoStore = photoStoreAdapter;
}

/**
 * Stores a write and starts to send it. It resolves after the first attempt, and never rejects.
 *
 * @param {keyof typeof OUTBOX_HANDLERS} kind
 * @param {object} write Serializable as JSON.
 */
export async function enqueueWrite(kind, write) {
  const id = randomUUID();
  const payload = { ...write, photoUri: write.photoUri && photoStore.savePhoto(write.photoUri) };
  const queueKey = OUTBOX_HANDLERS[kind].getQueueKey({ ...payload, id });
  const entry = { id, kind, queueKey, payload, photoUrl: null, failureCount: 0, error: null };
  await Promise.all([addEntry(entry), flushOutbox()]);
}

/** Queues a permanently failed entry again. Its photo is uploaded anew, as uploads expire. */
export async function retryEntry(id) {
  await updateEntry(id, { photoUrl: null, failureCount: 0, error: null });
  await flushOutbox();
}

/** Removes an unsent entry, and starts to send those that waited for it. */
export function discardEntry(id) {
  removeEntryAndPhoto(id);
  flushOutbox();
}

/** Sends all queues in parallel, and never rejects. Overlapping calls share each queue's run. */
export async function flushOutbox() {
  for (const { queueKey } of listQueuedEntries()) {
    if (!activeFlushes.has(queueKey)) activeFlushes.set(queueKey, flushQueue(queueKey));
  }
  await Promise.all(activeFlushes.values());
}

/** Sends a queue in order, until it is empty or an entry fails transiently. */
async function flushQueue(queueKey) {
  for (let entry = findNextEntry(queueKey); entry; entry = findNextEntry(queueKey)) {
    try {
      await sendEntry(entry);
      await removeEntryAndPhoto(entry.id);
    } catch (error) {
      if (error.canRetryLater) {
        await updateEntry(entry.id, { failureCount: entry.failureCount + 1 });
        break;
      }
      const { code = "unknown_error", details } = error;
      await updateEntry(entry.id, { error: { code, details } });
    }
  }
  activeFlushes.delete(queueKey);
}

async function removeEntryAndPhoto(id) {
  const entry = useOutboxStore.getState().entries.find((candidate) => candidate.id === id);
  await removeEntry(id);
  if (entry?.payload.photoUri) photoStore.deletePhoto(entry.payload.photoUri);
}

function findNextEntry(queueKey) {
  return listQueuedEntries().find((entry) => entry.queueKey === queueKey);
}

async function sendEntry(entry) {
  const { id, kind, payload } = entry;
  const photoUrl = payload.photoUri ? (entry.photoUrl ?? (await uploadPhoto(entry))) : null;
  // The user can delete the entry, or sign out, during the upload.
  if (!listQueuedEntries().some((queuedEntry) => queuedEntry.id === id)) return;
  await OUTBOX_HANDLERS[kind].send({ ...payload, id, photoUrl });
}

async function uploadPhoto({ id, kind, payload }) {
  const purpose = OUTBOX_HANDLERS[kind].photoPurpose;
  const { url } = await postFile(uploadFile, { uri: payload.photoUri, purpose });
  await updateEntry(id, { photoUrl: url });
  return url;
}
