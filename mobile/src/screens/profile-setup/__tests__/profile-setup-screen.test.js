import { screen } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";

import { buildUser } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { enterText, pressButton } from "@test/interactions";
import { renderApp } from "@test/render";

jest.mock("expo-image-picker");

const NEW_USER = buildUser({ name: null, photoUrl: null });

async function enterIdentity(name = " Ana Suárez ") {
  await pressButton("Open gallery");
  await enterText("Your name", name);
}

beforeEach(async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///photo.jpg" }] });
  fakeApi.on("PUT /me/emergency-contacts", NEW_USER);
  fakeApi.on("PATCH /me", ({ body }) => ({ ...NEW_USER, ...body }));
  await renderApp({ user: NEW_USER });
});

it.each(["Add a photo of yourself.", "Enter a name."])(
  "shows %j for an empty form",
  async (message) => {
    await pressButton("Continue");

    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
);

it("names the limit for a name that is too long", async () => {
  await enterIdentity("a".repeat(81));

  await pressButton("Continue");

  expect(await screen.findByText("Use 80 characters or fewer.")).toBeOnTheScreen();
});

it("saves the trimmed name and the uploaded photo before it opens Home", async () => {
  await enterIdentity();

  await pressButton("Continue");

  await screen.findByText("Hi, Ana");
  expect(fakeApi.getRequests("PATCH /me")[0].body).toEqual({
    name: "Ana Suárez",
    photoUrl: "/files/uploaded"
  });
});

it("saves an emergency contact", async () => {
  await enterIdentity();
  await pressButton("Add a contact");
  await enterText("Contact's name", "Mamá");
  await enterText("WhatsApp number", "098 765 432");

  await pressButton("Continue");

  await screen.findByText("Hi, Ana");
  expect(fakeApi.getRequests("PUT /me/emergency-contacts")[0].body.items).toEqual([
    { label: "Mamá", phone: "+59898765432" }
  ]);
});

it("keeps the typed name when saving fails", async () => {
  fakeApi.disconnect("PATCH /me");
  await enterIdentity("Ana");

  await pressButton("Continue");

  await screen.findByText(/can't reach Trato/);
  expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Ana");
});
