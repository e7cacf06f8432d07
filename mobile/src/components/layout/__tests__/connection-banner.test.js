import NetInfo from "@react-native-community/netinfo";
import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { AxiosError } from "axios";

import { useRequest } from "@/api/requests";
import { QueryScreen } from "@/components/layout/query-screen";
import { Screen } from "@/components/layout/screen";
import { buildRequest } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { setNetworkType } from "@test/fake-network";
import { emitEvent, FakeWebSocket } from "@test/fake-web-socket";
import { advanceClock, pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

const ROUTE = "GET /requests/r1";
const UNREACHABLE_TEXT = "We can't reach Trato.";
const [netInfoConfiguration] = NetInfo.configure.mock.lastCall;

function RequestScreen() {
  return (
    <QueryScreen query={useRequest("r1")}>{({ status }) => <Screen title={status} />}</QueryScreen>
  );
}

beforeEach(() => fakeApi.on(ROUTE, buildRequest({ status: "open" })));

it("turns NetInfo's reachability probe off", () => {
  expect(netInfoConfiguration.reachabilityShouldRun()).toBe(false);
});

it("reads the network again on a return to the foreground", () => {
  focusManager.setFocused(false);

  focusManager.setFocused(true);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

describe("a screen that opens offline", () => {
  beforeEach(async () => {
    await setNetworkType("none");
    fakeApi.disconnect(ROUTE);
    await renderScreen(<RequestScreen />);
    await screen.findByText("We couldn't load this");
  });

  it("shows the offline banner", () => {
    expect(screen.getByRole("alert")).toHaveTextContent(/^You're offline/);
  });

  it("fails after one attempt", () => {
    expect(fakeApi.getRequests(ROUTE)).toHaveLength(1);
  });

  it("loads when the network returns", async () => {
    fakeApi.on(ROUTE, buildRequest({ status: "open" }));

    await setNetworkType("cellular");

    expect(await screen.findByText("open")).toBeOnTheScreen();
  });

  it("hides the banner when the network returns", async () => {
    await setNetworkType("cellular");

    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("after the socket has closed", () => {
  async function failConnection() {
    await act(async () => FakeWebSocket.latest.emitClose());
  }

  beforeEach(async () => {
    await renderScreen(<RequestScreen />, { hasFakeTimers: true });
    await failConnection();
    await advanceClock(1);
  });

  it("shows no banner during the first reconnection", () => {
    expect(screen.queryByText(UNREACHABLE_TEXT)).toBeNull();
  });

  it("shows the retry banner when the reconnection fails", async () => {
    await failConnection();

    expect(screen.getByText(UNREACHABLE_TEXT)).toBeOnTheScreen();
  });

  it("reconnects at once on Retry", async () => {
    await failConnection();

    await pressButton("Retry");

    expect(FakeWebSocket.latest.isClosed).toBe(false);
  });

  it("hides the retry banner when the server answers", async () => {
    await failConnection();
    await advanceClock(2);

    await act(async () => FakeWebSocket.latest.emitHeartbeat());

    expect(screen.queryByText(UNREACHABLE_TEXT)).toBeNull();
  });
});

describe("with a slow server", () => {
  it("offers a retry after the first timeout", async () => {
    fakeApi.disconnect(ROUTE, AxiosError.ETIMEDOUT);

    await renderScreen(<RequestScreen />);

    await screen.findByRole("button", { name: "Try again" });
    expect(fakeApi.getRequests(ROUTE)).toHaveLength(1);
  });

  it("repeats a refetch that timed out", async () => {
    await renderScreen(<RequestScreen />, { hasFakeTimers: true });
    await screen.findByText("open");
    fakeApi.disconnect(ROUTE, AxiosError.ETIMEDOUT);
    await emitEvent("request.update", { requestId: "r1" });
    fakeApi.on(ROUTE, buildRequest({ status: "expired" }));

    await advanceClock(10);

    expect(await screen.findByText("expired")).toBeOnTheScreen();
  });
});
