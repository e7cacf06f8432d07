import { screen } from "@testing-library/react-native";

import { AddressRow } from "@/components/address/address-row";
import { renderScreen } from "@test/render";

it.each([
  ["Teatro Solís, Buenos Aires 652", ["Teatro Solís", "Buenos Aires 652"]],
  ["Intendencia, 18 de Julio 1360", ["Intendencia", "18 de Julio 1360"]],
  ["José Ellauri 350", ["José Ellauri 350"]],
  ["-34.90770, -56.20100", ["-34.90770, -56.20100"]]
])("shows the label %j as the lines %j", async (label, expectedLines) => {
  await renderScreen(<AddressRow label={label} />);

  expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual(expectedLines);
});
