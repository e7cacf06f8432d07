import { Linking } from "react-native";

import { fakeApi } from "@test/fake-api";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/render";

it("dials the bundled emergency number when no settings are cached or reachable", async () => {
  fakeApi.disconnect("GET /config");
  await renderApp({ hasFakeTimers: true });

  await pressButton("Call emergency");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:911");
});
