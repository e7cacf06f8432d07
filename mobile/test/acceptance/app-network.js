import axios, { AxiosError, getAdapter } from "axios";

import { setNetworkType } from "@test/fake-network";

/** Node's transport, which the clients of the parties off screen use directly. */
export const httpAdapter = getAdapter(axios.defaults.adapter);

/** The state of the app's connection. With "losingResponses", calls do reach the server. */
export const appNetwork = {
  /** @type {"online" | "offline" | "losingResponses"} */
  state: "online"
};

/** An axios adapter that obeys `appNetwork.state`. */
export async function sendAppRequest(config) {
  const { state } = appNetwork;
  if (state === "online") return httpAdapter(config);
  if (state === "losingResponses") await httpAdapter(config);
  throw new AxiosError(`No response with state=${state}`, AxiosError.ERR_NETWORK);
}

/** Ends an outage as a change of network does, so that the app waits for no backoff delay. */
export async function restoreNetwork() {
  await setNetworkType("none");
  appNetwork.state = "online";
  await setNetworkType("cellular");
}
