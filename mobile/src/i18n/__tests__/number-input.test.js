import * as fc from "fast-check";

import { i18n } from "@/i18n";
import { formatPrice } from "@/i18n/formats";
import { parsePriceInput, parseWeightInput } from "@/i18n/number-input";

const PESO = { currencySymbol: "$", currencyMinorDigits: 2 };
const GUARANI = { currencySymbol: "Gs.", currencyMinorDigits: 0 };

fc.configureGlobal({ seed: 598, numRuns: 300 });

afterEach(() => i18n.changeLanguage("en"));

describe("parsePriceInput", () => {
  it.each([
    ["212,50", 21250],
    ["212.5", 21250],
    ["$ 212.50", 21250],
    ["1.200", 120000],
    ["1,200", 120000],
    ["1 200", 120000],
    ["1.200,50", 120050],
    ["1,200.50", 120050],
    ["212.", 21200],
    [",5", 50],
    ["19.99", 1999],
    ["0", 0]
  ])("parses %j as %d minor units", (text, expectedAmount) => {
    expect(parsePriceInput(text, PESO)).toBe(expectedAmount);
  });

  it.each(["", "$", ".", "abc", "-5", "1e3", "1.2.3", "1.200.50", "1200,505", "9".repeat(20)])(
    "returns null for %j",
    (text) => {
      expect(parsePriceInput(text, PESO)).toBeNull();
    }
  );

  it.each([
    ["Gs. 25.000", 25000],
    ["25000,00", 25000],
    ["25000,50", null]
  ])("parses %j as %j in a currency without minor digits", (text, expectedAmount) => {
    expect(parsePriceInput(text, GUARANI)).toBe(expectedAmount);
  });

  it.each(["en", "es"])("is the inverse of formatPrice in language %s", async (language) => {
    await i18n.changeLanguage(language);

    fc.assert(
      fc.property(fc.nat(), fc.constantFrom(PESO, GUARANI), (amount, currency) => {
        expect(parsePriceInput(formatPrice(amount, currency), currency)).toBe(amount);
      })
    );
  });

  it("returns null or a non-negative integer for any text", () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0159., $-e") }), (text) => {
        expect(String(parsePriceInput(text, PESO))).toMatch(/^(null|\d+)$/);
      })
    );
  });
});

describe("parseWeightInput", () => {
  it.each([
    ["2,5", 2.5],
    ["2.5 kg", 2.5],
    ["0,750", 0.75],
    ["1.200", 1200],
    ["heavy", null]
  ])("parses %j as %j", (text, expectedWeightKg) => {
    expect(parseWeightInput(text)).toBe(expectedWeightKg);
  });

  it("accepts either decimal separator", () => {
    fc.assert(
      fc.property(
        fc.nat(30000),
        fc.nat(99),
        fc.constantFrom(".", ","),
        (whole, fraction, separator) => {
          expect(parseWeightInput(`${whole}${separator}${fraction}`)).toBe(
            Number(`${whole}.${fraction}`)
          );
        }
      )
    );
  });
});
