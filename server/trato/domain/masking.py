"""Removal of phone numbers from text that another user reads.

A phone number is a run of 8 or more digits, in figures or in English or Spanish words, with only
punctuation and spaces between them. Prices, dates, times, coordinates and door numbers are
recognized first, and never count toward a run.
"""

import re

MASK = "•••"
MIN_PHONE_DIGIT_COUNT = 8

_ONE_DIGIT_WORD = r"""
    zero|one|two|three|four|five|six|seven|eight|nine
    |cero|uno|dos|tres|cuatro|cinco|seis|siete|ocho|nueve
    |(?:treinta|cuarenta|cincuenta|sesenta|setenta|ochenta|noventa)\ y
    |ciento|quinientos|(?:dos|tres|cuatro|seis|sete|ocho|nove)cientos
"""
_TWO_DIGIT_WORD = r"""
    ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen
    |(?:twen|thir|for|fif|six|seven|eigh|nine)ty
    |diez|once|doce|trece|catorce|quince|(?:dieci|veinti)[a-zéó]{3,6}
    |veinte|treinta|cuarenta|cincuenta|sesenta|setenta|ochenta|noventa
"""
_DIGIT_TOKEN = rf"\d|\b(?:{_ONE_DIGIT_WORD})\b|\b({_TWO_DIGIT_WORD})\b"

_PRICE_AMOUNT = r"[1-9]\d{0,2}(?:[.,]\d{3}){1,2}|[1-9]\d{0,5}"
_PRICE = rf"(?:{_PRICE_AMOUNT})(?:[.,]\d\d?)?"
_DAY_OR_MONTH = r"(?:[12]\d|3[01]|0?[1-9])"
_NON_PHONE_NUMBER = rf"""
    [$€£]\ ?{_PRICE}(?![.,-]?\d)                              # $1.500
    | (?<!\d)(?<!\d[.,/:-])(?:
        {_PRICE}(?=\ ?(?:pesos|dollars|d[oó]lares|kg|kilos?|km)\b)  # 1500 pesos
        | [1-9]\d{{1,3}}00\ ?[-/]\ ?[1-9]\d{{1,3}}00          # 1500-2000
        | (?:19|20)\d\d-[01]\d-[0-3]\d                        # 2027-01-15
        | {_DAY_OR_MONTH}[./-]{_DAY_OR_MONTH}[./-](?:20)?[23]\d  # 15/01/2027
        | {_DAY_OR_MONTH}/{_DAY_OR_MONTH}                     # 15/01
        | [0-2]?\d(?::[0-5]\d){{1,2}}(?:-[0-2]?\d:[0-5]\d)?   # 14:30-15:00
        | \d\d?\.\d{{3,}},\ ?-?\d{{1,3}}\.\d{{3,}}            # 34.9078, -56.2011
        | (?<=[^\W\d]\ )[1-9]\d{{2,4}}(?:/|,\ )[1-9]\d{{2,4}}(?!\W+\d)  # Rivera 2633/1204
    )(?![.,/:-]?\d)
"""

_FLAGS = re.IGNORECASE | re.VERBOSE
_DIGIT_TOKEN_PATTERN = re.compile(_DIGIT_TOKEN, _FLAGS)
_NON_PHONE_NUMBER_PATTERN = re.compile(_NON_PHONE_NUMBER, _FLAGS)
_DIGIT_RUN_PATTERN = re.compile(
    rf"[+(]{{0,2}}(?:{_DIGIT_TOKEN})(?:[\W_]{{0,4}}(?:{_DIGIT_TOKEN}))*", _FLAGS
)


def mask_phone_numbers(text: str) -> str:
    # Replacing with letters of the same length keeps the match offsets valid for `text`.
    candidates = _NON_PHONE_NUMBER_PATTERN.sub(lambda match: "x" * len(match[0]), text)
    for run in reversed(list(_DIGIT_RUN_PATTERN.finditer(candidates))):
        if _count_digits(run[0]) >= MIN_PHONE_DIGIT_COUNT:
            text = text[: run.start()] + MASK + text[run.end() :]
    return text


def _count_digits(run: str) -> int:
    return sum(2 if two_digit_word else 1 for two_digit_word in _DIGIT_TOKEN_PATTERN.findall(run))
