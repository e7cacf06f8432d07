"""Removal of phone numbers from text that another user reads."""

import re

MASK = "•••"
MIN_PHONE_DIGIT_COUNT = 7

_PHONE_PATTERN = re.compile(
    rf"[+(]{{0,2}}\d(?:[\s().\-/_]{{0,3}}\d){{{MIN_PHONE_DIGIT_COUNT - 1},}}"
)


def mask_phone_numbers(text: str) -> str:
    return _PHONE_PATTERN.sub(MASK, text)
