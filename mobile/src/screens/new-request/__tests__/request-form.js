import { buildPage, buildRequest, ELLAURI_350, TEATRO_SOLIS } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/render";

export const YAGUARON_1407 = { lat: -34.9044, lng: -56.1882, label: "Yaguarón 1407" };

export const QUOTE = {
  distanceKm: 5,
  durationMin: 20,
  referencePrice: 26500,
  minPrice: 15900,
  maxPrice: 53000,
  priceBreakdown: {
    base: 6000,
    distance: 12500,
    duration: 8000,
    service: 0,
    weight: 0,
    rounding: 0
  }
};

/** Scripts a successful response for every route that the request form calls. */
export function mockRequestFormApi() {
  fakeApi.on("GET /addresses", buildPage([YAGUARON_1407]));
  fakeApi.on("GET /addresses/recent", buildPage([ELLAURI_350]));
  fakeApi.on("GET /addresses/nearest", TEATRO_SOLIS);
  fakeApi.on("POST /requests", ({ body }) => buildRequest(body));
  fakeApi.on("POST /quotes", QUOTE);
}

/** Opens the route step from Home, with a recent destination as the drop-off. */
export async function openRouteStep(renderOptions) {
  const view = await renderApp(renderOptions);
  await pressButton(ELLAURI_350.label);
  return view;
}
