import { render } from "@testing-library/react-native";

import { CodeInput } from "@/components/form/code-input";
import { enterText } from "@test/interactions";

const onComplete = jest.fn();

function renderCodeInput(value = "") {
  render(
    <CodeInput length={6} label="Code" value={value} onChange={() => {}} onComplete={onComplete} />
  );
}

it.each(["123456", "123 456", "Your Trato code is 123456."])(
  "completes with the digits of %j",
  async (text) => {
    renderCodeInput();

    await enterText("Code", text);

    expect(onComplete).toHaveBeenCalledWith("123456");
  }
);

it("does not complete a partial code", async () => {
  renderCodeInput();

  await enterText("Code", "12345");

  expect(onComplete).not.toHaveBeenCalled();
});

it("does not complete again on a digit past its length", async () => {
  renderCodeInput("123456");

  await enterText("Code", "1234567");

  expect(onComplete).not.toHaveBeenCalled();
});
