import { renderAsync, screen } from "@testing-library/react-native";
import { Text, View } from "react-native";

import { RecyclingList } from "@/components/list/recycling-list";

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 100 } } };

function ListCell(props) {
  return <View {...props} testID="cell" />;
}

function buildList(data) {
  return (
    <RecyclingList
      data={data}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

it("ignores the late layout event of a removed row", async () => {
  await renderAsync(buildList(["first", "second"]));
  const { onLayout } = screen.getAllByTestId("cell").at(-1).props;

  await screen.rerenderAsync(buildList(["first"]));

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
