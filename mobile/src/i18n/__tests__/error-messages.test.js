import { getErrorMessage } from "@/i18n/error-messages";

it.each([
  [{ code: "wrong_code", details: { attemptsLeft: 1 } }, "Wrong code. 1 attempt left."],
  [{ code: "wrong_pin", details: { attemptsLeft: 3 } }, "Wrong PIN. 3 attempts left."],
  [{ code: "rate_limited", retryAfterSeconds: 25 }, "Too many attempts. Try again in 25 s."],
  [{ code: "rate_limited", retryAfterSeconds: 61 }, "Too many attempts. Try again in 2 min."],
  [{ code: "route_too_long", details: { maxKm: 1000 } }, "A route can be up to 1000 km long."]
])("describes %j", (error, expectedMessage) => {
  expect(getErrorMessage(error)).toBe(expectedMessage);
});

it.each([{ code: "code_from_a_newer_server" }, new TypeError("undefined is not a function")])(
  "falls back to a general message for %p",
  (error) => {
    expect(getErrorMessage(error)).toBe("Something went wrong. Try again.");
  }
);
