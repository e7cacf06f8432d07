import {
  calculateReconnectDelay,
  CONNECT_TIMEOUT_MS,
  HEARTBEAT_TIMEOUT_MS,
  openSocket,
  RECONNECT_BASE_DELAY_MS,
  RECONNECT_MAX_DELAY_MS
} from "@/realtime/socket";
import { setNetworkType } from "@test/fake-network";
import { FakeWebSocket } from "@test/fake-web-socket";

let latestSocket;

function openTestSocket() {
  const listeners = { onMessage: jest.fn(), onReconnect: jest.fn(), onUnauthorized: jest.fn() };
  latestSocket = openSocket({ url: "wss://api.trato.test/ws", token: "token-1", ...listeners });
  return { socket: latestSocket, ...listeners };
}

beforeEach(() => jest.useFakeTimers());

describe("openSocket", () => {
  afterEach(() => latestSocket.close());

  it("authenticates with its first message", () => {
    openTestSocket();

    FakeWebSocket.latest.emitOpen();

    expect(FakeWebSocket.latest.sentMessages).toEqual([{ type: "auth", token: "token-1" }]);
  });

  it("refuses to send before the server has answered", () => {
    const { socket } = openTestSocket();
    FakeWebSocket.latest.emitOpen();

    expect(socket.send({ type: "track.point" })).toBe(false);
  });

  it("calls onReconnect when a second connection authenticates", () => {
    const { onReconnect } = openTestSocket();
    FakeWebSocket.latest.emitHeartbeat();

    FakeWebSocket.latest.emitClose();
    jest.advanceTimersByTime(RECONNECT_BASE_DELAY_MS);
    FakeWebSocket.latest.emitHeartbeat();

    expect(onReconnect).toHaveBeenCalledTimes(1);
  });

  it("replaces a connection whose heartbeat has stopped", () => {
    openTestSocket();
    FakeWebSocket.latest.emitHeartbeat();

    jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + RECONNECT_BASE_DELAY_MS);

    expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  it("keeps a connection whose heartbeat continues", () => {
    openTestSocket();
    FakeWebSocket.latest.emitHeartbeat();

    jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
    FakeWebSocket.latest.emitHeartbeat();
    jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);

    expect(FakeWebSocket.instances).toHaveLength(1);
  });

  it("replaces a connection that never opens", () => {
    openTestSocket();

    jest.advanceTimersByTime(CONNECT_TIMEOUT_MS + RECONNECT_BASE_DELAY_MS);

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it("skips the reconnect delay on reconnectNow", () => {
    const { socket } = openTestSocket();
    FakeWebSocket.latest.emitClose();

    socket.reconnectNow();

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it("skips the reconnect delay when the network returns", async () => {
    await setNetworkType("none");
    openTestSocket();
    FakeWebSocket.latest.emitClose();

    await setNetworkType("cellular");

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it.each([
    ["wifi", true],
    ["cellular", false],
    ["none", false]
  ])("after a report of type=%s on Wi-Fi, returns %s from send", async (type, expectedResult) => {
    await setNetworkType("wifi");
    const { socket } = openTestSocket();
    FakeWebSocket.latest.emitHeartbeat();

    await setNetworkType(type);

    expect(socket.send({ type: "track.point" })).toBe(expectedResult);
  });

  it("calls onUnauthorized instead of reconnecting after close code 4401", () => {
    const { onUnauthorized } = openTestSocket();

    FakeWebSocket.latest.emitClose(4401);
    jest.advanceTimersByTime(RECONNECT_MAX_DELAY_MS);

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
    expect(FakeWebSocket.instances).toHaveLength(1);
  });

  it("cancels a scheduled reconnect on close", () => {
    const { socket } = openTestSocket();
    FakeWebSocket.latest.emitClose();

    socket.close();
    jest.advanceTimersByTime(RECONNECT_MAX_DELAY_MS);

    expect(FakeWebSocket.instances).toHaveLength(1);
  });
});

describe("calculateReconnectDelay", () => {
  it.each([
    { failureCount: 0, random: 0, expected: 500 },
    { failureCount: 0, random: 1, expected: 1000 },
    { failureCount: 3, random: 0.5, expected: 6000 },
    { failureCount: 2000, random: 1, expected: RECONNECT_MAX_DELAY_MS }
  ])("is $expected ms after $failureCount failures with random=$random", (testCase) => {
    jest.spyOn(Math, "random").mockReturnValueOnce(testCase.random);

    expect(calculateReconnectDelay(testCase.failureCount)).toBe(testCase.expected);
  });
});
