import { screen } from "@testing-library/react-native";

import { RemoteImage } from "@/components/photo/remote-image";
import { renderScreen } from "@test/render";

it("requests the file with the bearer token", async () => {
  await renderScreen(<RemoteImage url="/files/photo" testID="image" />, { token: "secret" });

  expect(screen.getByTestId("image").props.source).toMatchObject([
    { uri: "https://api.trato.test/files/photo", headers: { Authorization: "Bearer secret" } }
  ]);
});
