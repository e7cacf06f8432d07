import { screen } from "@testing-library/react-native";

import { EmergencyContactsScreen } from "@/screens/emergency-contacts/emergency-contacts-screen";
import { buildUser } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { enterText, pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

const LOCAL_CONTACT = { label: "Mamá", phone: "+59898765432" };
const FOREIGN_CONTACT = { label: "Pablo", phone: "+34612345678" };

function renderContacts(emergencyContacts) {
  const user = buildUser({ emergencyContacts });
  fakeApi.on("PUT /me/emergency-contacts", user);
  return renderScreen(<EmergencyContactsScreen />, { user });
}

it("saves the list without a removed contact", async () => {
  await renderContacts([LOCAL_CONTACT, FOREIGN_CONTACT]);
  await pressButton("Remove contact 1");

  await pressButton("Save");

  await screen.findByText("Saved");
  expect(fakeApi.getRequests("PUT /me/emergency-contacts")[0].body.items).toEqual([
    FOREIGN_CONTACT
  ]);
});

it("shows an error beside an invalid number", async () => {
  await renderContacts([LOCAL_CONTACT]);
  await enterText("WhatsApp number", "098");

  await pressButton("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent("Enter a valid phone number.");
});

it("offers no fourth contact", async () => {
  await renderContacts([LOCAL_CONTACT, FOREIGN_CONTACT]);

  await pressButton("Add a contact");

  expect(screen.queryByRole("button", { name: "Add a contact" })).toBeNull();
});
