import * as fc from "fast-check";

import { createEventReplay } from "@/realtime/event-replay";

const PAGE_SIZE = 3;

function buildEvent(id) {
  return { id, type: "job.status", data: {} };
}

function listIds(count) {
  return Array.from({ length: count }, (_, index) => index + 1);
}

/** Creates a replay over a server log that holds the events 1 to `eventCount`. */
function createTestReplay({ eventCount, initialEventId = 0 }) {
  const appliedIds = [];
  const onResync = jest.fn();
  const fetchEvents = jest.fn(async (since) => ({
    items: listIds(eventCount)
      .slice(since, since + PAGE_SIZE)
      .map(buildEvent),
    nextCursor: since + PAGE_SIZE < eventCount ? String(since + PAGE_SIZE) : null,
    latestEventId: eventCount,
    resyncRequired: false
  }));
  const onEvent = ({ id }) => appliedIds.push(id);
  const replay = createEventReplay({ fetchEvents, onEvent, onResync, initialEventId });
  return { replay, appliedIds, fetchEvents, onResync };
}

it("applies consecutive events without a fetch", async () => {
  const { replay, appliedIds, fetchEvents } = createTestReplay({ eventCount: 2 });

  await replay.receiveEvent(buildEvent(1));
  await replay.receiveEvent(buildEvent(2));

  expect(appliedIds).toEqual([1, 2]);
  expect(fetchEvents).not.toHaveBeenCalled();
});

it("resyncs instead of replaying history on the first heartbeat", async () => {
  const { replay, appliedIds, onResync } = createTestReplay({
    eventCount: 5,
    initialEventId: null
  });

  await replay.receiveLatestEventId(5);

  expect(onResync).toHaveBeenCalledTimes(1);
  expect(appliedIds).toEqual([]);
});

it("fetches every page of a gap that a heartbeat reveals", async () => {
  const { replay, appliedIds } = createTestReplay({ eventCount: 8 });

  await replay.receiveLatestEventId(8);

  expect(appliedIds).toEqual(listIds(8));
});

it("fetches again for an event that arrives during a fetch", async () => {
  const { replay, appliedIds, fetchEvents } = createTestReplay({ eventCount: 3 });
  fetchEvents.mockResolvedValueOnce({ items: [1, 2].map(buildEvent), nextCursor: null });

  await Promise.all([replay.receiveEvent(buildEvent(2)), replay.receiveEvent(buildEvent(3))]);

  expect(appliedIds).toEqual([1, 2, 3]);
});

it("repeats a failed fetch on the next heartbeat", async () => {
  const { replay, appliedIds, fetchEvents } = createTestReplay({ eventCount: 2 });
  fetchEvents.mockRejectedValueOnce(new Error("Network error"));

  await replay.receiveLatestEventId(2);
  await replay.receiveLatestEventId(2);

  expect(appliedIds).toEqual([1, 2]);
});

it("resyncs when the log no longer reaches back", async () => {
  const { replay, fetchEvents, onResync } = createTestReplay({ eventCount: 90 });
  fetchEvents.mockResolvedValueOnce({ items: [], latestEventId: 90, resyncRequired: true });

  await replay.receiveLatestEventId(90);

  expect(onResync).toHaveBeenCalledTimes(1);
});

it("discards a fetch that completes after stop", async () => {
  const { replay, appliedIds } = createTestReplay({ eventCount: 2 });

  const pendingReplay = replay.replayMissedEvents();
  replay.stop();
  await pendingReplay;

  expect(appliedIds).toEqual([]);
});

it("applies each event once and in order, whatever is lost, repeated or reordered", async () => {
  const eventCount = 10;
  const deliveries = fc.array(fc.integer({ min: 1, max: eventCount }), { maxLength: 30 });

  const property = fc.asyncProperty(deliveries, async (deliveredIds) => {
    const { replay, appliedIds } = createTestReplay({ eventCount });
    await Promise.all(deliveredIds.map((id) => replay.receiveEvent(buildEvent(id))));
    await replay.receiveLatestEventId(eventCount);
    expect(appliedIds).toEqual(listIds(eventCount));
  });

  await fc.assert(property, { seed: 1 });
});
