import { screen, waitFor } from "@testing-library/react-native";

import { getVehicleValues, vehicleSchema } from "@/screens/onboarding/vehicle-form";
import { VehicleScreen } from "@/screens/onboarding/vehicle-screen";
import { buildVehicle } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { enterText, pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";
import { buildNewProvider, buildVerifiedProvider } from "@test/verification-factories";

const SAVE_ROUTE = "PUT /provider/vehicle";
const VEHICLE = buildVehicle({ photoUrl: "/files/vehicle" });

function renderVehicle(provider = buildVerifiedProvider({ vehicle: VEHICLE })) {
  fakeApi.on("GET /provider", provider);
  fakeApi.on(SAVE_ROUTE, {});
  return renderScreen(<VehicleScreen />);
}

async function waitForSavedVehicle() {
  await waitFor(() => expect(screen).toHavePathname("/"));
  return fakeApi.getRequests(SAVE_ROUTE)[0].body;
}

it("names each missing field of a new vehicle", async () => {
  await renderVehicle(buildNewProvider());

  await pressButton("Save");

  const alerts = await screen.findAllByRole("alert");
  expect(alerts.map((alert) => alert.props.children)).toEqual([
    "Add a photo of the vehicle.",
    "Enter the make.",
    "Enter the model.",
    "Enter the colour.",
    "Enter the plate's letters and numbers.",
    "Enter whole kilos, from 1 to 30,000."
  ]);
});

it.each([
  ["Maximum load", "1.200", { capacityKg: 1200 }],
  ["Plate", " sba-1234 ", { plate: "sba-1234" }]
])("saves %s=%j as an edit of the same vehicle", async (label, text, expectedFields) => {
  await renderVehicle();
  await enterText(label, text);

  await pressButton("Save");

  expect(await waitForSavedVehicle()).toMatchObject(expectedFields);
});

it("asks before another plate replaces the vehicle", async () => {
  await renderVehicle();
  await enterText("Plate", "SCX 9876");

  await pressButton("Save");

  expect(await screen.findByText(/insurance and inspection of SBA 1234/)).toBeOnTheScreen();
  expect(fakeApi.getRequests(SAVE_ROUTE)).toEqual([]);
});

it("replaces the vehicle after the confirmation", async () => {
  await renderVehicle();
  await pressButton("Van");
  await pressButton("Save");

  await pressButton("Replace vehicle");

  expect(await waitForSavedVehicle()).toMatchObject({ kind: "van" });
});

it("does not ask when the replaced vehicle has no documents", async () => {
  await renderVehicle(buildNewProvider({ vehicle: VEHICLE }));
  await enterText("Plate", "SCX 9876");

  await pressButton("Save");

  expect(await waitForSavedVehicle()).toMatchObject({ plate: "SCX 9876" });
});

it.each([
  [{ capacityKg: "0" }, "capacity"],
  [{ capacityKg: "2,5" }, "capacity"],
  [{ capacityKg: "30001" }, "capacity"],
  [{ plate: " - " }, "plate"],
  [{ plate: "A".repeat(13) }, "plateTooLong"],
  [{ make: "A".repeat(41) }, "textTooLong"]
])("rejects %j", (values, expectedKey) => {
  const { error } = vehicleSchema.safeParse({ ...getVehicleValues(VEHICLE), ...values });

  expect(error.issues[0].message).toBe(`onboarding:vehicle.errors.${expectedKey}`);
});
