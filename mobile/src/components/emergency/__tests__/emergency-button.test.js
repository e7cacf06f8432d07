import { screen, waitFor } from "@testing-library/react-native";
import { Linking, Share } from "react-native";

import { queryClient } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { EmergencyButton } from "@/components/emergency/emergency-button";
import {
  buildConfig,
  buildJob,
  buildProviderSummary,
  buildRequest,
  buildTimestamp,
  buildUser
} from "@test/factories";
import { createFakeLocation } from "@test/fake-adapters";
import { fakeApi } from "@test/fake-api";
import { pressButton } from "@test/interactions";
import { getWhatsAppDraft } from "@test/opened-links";
import { renderScreen } from "@test/render";

const SAFETY_ROUTE = "POST /safety-events";
const CONTACT_BUTTON = "Share live location with Mamá on WhatsApp";
const SHARE_SHEET_BUTTON = "Share live location through any app";
const SHARE_SHEET_CONTENT = {
  message: expect.stringContaining("https://trato.test/t/share-token")
};
const CONTACTS = [
  { id: "c1", label: "Papá", phone: "+59899111111" },
  { id: "c2", label: "Mamá", phone: "+59899222222" }
];
const LOCATION_WITHOUT_FIX = {
  ...createFakeLocation(),
  getCurrentPosition: () => new Promise(() => {})
};

async function openSheet({
  job,
  location = createFakeLocation(),
  emergencyContacts = CONTACTS
} = {}) {
  await renderScreen(<EmergencyButton job={buildJob({ id: "j1", ...job })} />, {
    user: buildUser({ emergencyContacts }),
    adapters: { location }
  });
  await pressButton("Emergency");
}

beforeEach(() => {
  fakeApi.on(SAFETY_ROUTE, {});
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
});

describe("Call emergency", () => {
  it("opens the dialer when canOpenURL wrongly returns false", async () => {
    Linking.canOpenURL.mockResolvedValue(false);
    await openSheet();

    await pressButton("Call emergency");

    expect(Linking.openURL).toHaveBeenCalledWith("tel:911");
  });

  it("opens the dialer without a connection or a position", async () => {
    fakeApi.disconnect(SAFETY_ROUTE);
    await openSheet({ location: LOCATION_WITHOUT_FIX });

    await pressButton("Call emergency");

    expect(Linking.openURL).toHaveBeenCalledWith("tel:911");
  });

  it("dials the region's number", async () => {
    await openSheet();
    queryClient.setQueryData(queryKeys.config, buildConfig({ emergencyNumber: "112" }));
    await screen.findByText(/with 112/);

    await pressButton("Call emergency");

    expect(Linking.openURL).toHaveBeenCalledWith("tel:112");
  });

  it("logs a safety event with the position", async () => {
    await openSheet();

    await pressButton("Call emergency");

    expect(fakeApi.getRequests(SAFETY_ROUTE)).toMatchObject([
      { body: { jobId: "j1", kind: "call", lat: -34.9077, lng: -56.201 } }
    ]);
  });

  it("shows the number when the dialer does not open", async () => {
    await openSheet();
    Linking.openURL.mockRejectedValueOnce(new Error("No activity"));

    await pressButton("Call emergency");

    expect(await screen.findByText(/dial 911 from your phone app/)).toBeOnTheScreen();
  });

  it("offers to repeat a refused log call", async () => {
    fakeApi.fail(SAFETY_ROUTE, 422, "invalid_input");
    await openSheet();
    await pressButton("Call emergency");

    await pressButton("Try again");

    await waitFor(() => expect(fakeApi.getRequests(SAFETY_ROUTE)).toHaveLength(2));
  });
});

describe("Share live location", () => {
  it("drafts the link, the driver, the vehicle and the coordinates to the chosen contact", async () => {
    await openSheet();

    await pressButton(CONTACT_BUTTON);

    expect(getWhatsAppDraft()).toEqual({
      phone: "59899222222",
      text: expect.stringMatching(
        /t\/share-token\n.*Martín Silva\n.*Chevrolet Onix, White, plate SBA 1234\n.*-34.90770, -56.20100$/
      )
    });
  });

  it.each([
    ["ride", "Driver"],
    ["delivery", "Courier"],
    ["parcel", "Courier"],
    ["freight", "Carrier"]
  ])("calls the provider of service=%s %j", async (service, expectedLabel) => {
    await openSheet({ job: { request: buildRequest({ service }) } });

    await pressButton(CONTACT_BUTTON);

    expect(getWhatsAppDraft().text).toContain(`${expectedLabel}: Martín Silva`);
  });

  it("names the customer in a provider's message", async () => {
    await openSheet({ job: { role: "provider" } });

    await pressButton(CONTACT_BUTTON);

    expect(getWhatsAppDraft().text).toContain("Customer: Lucía Pereira");
  });

  it.each(["A&phone=1#b 100% +", "{{url}} $t(title) $&"])(
    "keeps the name %j as text",
    async (name) => {
      await openSheet({ job: { provider: buildProviderSummary({ name }) } });

      await pressButton(CONTACT_BUTTON);

      expect(getWhatsAppDraft().text).toContain(`Driver: ${name}\n`);
    }
  );

  it("drafts the message without a connection or a position", async () => {
    fakeApi.disconnect(SAFETY_ROUTE);
    await openSheet({ location: LOCATION_WITHOUT_FIX });

    await pressButton(CONTACT_BUTTON);

    expect(getWhatsAppDraft().text).toMatch(/plate SBA 1234$/);
  });

  it.each([
    { status: "started", ageSeconds: 10, isIncluded: true },
    { status: "started", ageSeconds: 300, isIncluded: false },
    { status: "assigned", ageSeconds: 10, isIncluded: false }
  ])(
    "without a fix, includes a $ageSeconds s old vehicle position when $status: $isIncluded",
    async ({ status, ageSeconds, isIncluded }) => {
      const providerPosition = { lat: -34.5, lng: -56.5, at: buildTimestamp(-ageSeconds) };
      await openSheet({ job: { status, providerPosition }, location: LOCATION_WITHOUT_FIX });

      await pressButton(CONTACT_BUTTON);

      expect(getWhatsAppDraft().text.includes("-34.50000, -56.50000")).toBe(isIncluded);
    }
  );

  it("opens the system share sheet where WhatsApp is missing", async () => {
    await openSheet();
    Linking.openURL.mockRejectedValueOnce(new Error("No activity"));

    await pressButton(CONTACT_BUTTON);

    expect(Share.share).toHaveBeenCalledWith(SHARE_SHEET_CONTENT);
  });

  it("opens the system share sheet for a user without contacts", async () => {
    await openSheet({ emergencyContacts: [] });

    await pressButton(SHARE_SHEET_BUTTON);

    expect(Share.share).toHaveBeenCalledWith(SHARE_SHEET_CONTENT);
  });
});
