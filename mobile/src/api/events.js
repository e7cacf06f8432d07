import { api } from "@/api/client";

/**
 * Fetches one page of the stored events whose id is above `since`.
 *
 * @returns {Promise<import("./schema").EventPage>}
 */
export function fetchEvents(since) {
  return api.get("/events", { params: { since } });
}
