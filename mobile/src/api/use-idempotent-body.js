import { hashKey } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

/**
 * Builds the body of a call that creates a record. Its `id` is the idempotency key, which stays the
 * same while `fields` do, so that a retry after a lost response creates no second record.
 */
export function useIdempotentBody() {
  const previousAttempt = useRef(null);

  function buildBody(fields) {
    const fieldsHash = hashKey([fields]);
    if (previousAttempt.current?.fieldsHash !== fieldsHash) {
      previousAttempt.current = { id: randomUUID(), fieldsHash };
    }
    return { id: previousAttempt.current.id, ...fields };
  }

  function resetId() {
    previousAttempt.current = null;
  }

  return { buildBody, resetId };
}
