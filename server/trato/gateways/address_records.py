"""Validation of one row of an address file, whatever the file's format."""

import re
import string
import unicodedata
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import lru_cache

from trato.domain.address_labels import MAX_LABEL_LENGTH
from trato.domain.address_ranking import MAX_HOUSE_NUMBER_DIGITS
from trato.domain.address_words import WORD_CACHE_SIZE, split_words

# OpenStreetMap tags of the destinations that rank above other points with a similar name.
LANDMARK_TAGS = {
    "aeroway": {"aerodrome", "terminal"},
    "amenity": {"bus_station", "ferry_terminal", "hospital", "theatre", "university"},
    "leisure": {"park", "stadium"},
    "railway": {"station"},
    "shop": {"mall"},
    "tourism": {"attraction", "museum"},
}

# Whitespace, control characters and the lone surrogates that JSON escapes can produce.
SEPARATOR_PATTERN = re.compile(r"[\s\x00-\x1f\ud800-\udfff]+")
NUMBER_LIST_PATTERN = re.compile("[,;]")
DIGITS_PATTERN = re.compile(r"\d+")
# What a spreadsheet's number format adds to 2730: "2,730" or "2730.00".
NUMBER_FORMAT_PATTERN = re.compile(r"(?<=^\d)[., '](?=\d{3}(?:[.,]0+)?$)|[.,]0+$")


class SkipReason(StrEnum):
    NO_STREET = "no street or name"
    NO_NUMBER = "no house number"
    NO_COORDINATES = "no coordinates"
    INVALID_COORDINATES = "coordinates are not WGS 84 degrees, such as -56.1882"
    NOT_A_POINT = "not a GeoJSON feature with a Point geometry"
    INVALID_JSON = "invalid JSON"
    EXTRA_CELLS = "more cells than the header (quote values that contain the delimiter)"


@dataclass(slots=True)
class AddressRecord:
    lat: float
    lng: float
    street: str
    city: str
    # The numeric value of each house number, by its text.
    numbers: dict[str, int]


@dataclass(slots=True)
class PointRecord:
    lat: float
    lng: float
    name: str
    street: str
    number_text: str
    city: str
    is_landmark: bool


ParsedRow = AddressRecord | PointRecord | SkipReason


def parse_row(fields: Mapping[str, str]) -> ParsedRow:
    """Parse `lon`, `lat` and the lower-case OpenAddresses columns or OpenStreetMap tags."""
    lat_text, lng_text = fields.get("lat", "").strip(), fields.get("lon", "").strip()
    if not lat_text or not lng_text:
        return SkipReason.NO_COORDINATES
    try:
        lat, lng = _parse_degrees(lat_text, limit=90), _parse_degrees(lng_text, limit=180)
    except ValueError:
        return SkipReason.INVALID_COORDINATES
    if lat == lng == 0:
        return SkipReason.NO_COORDINATES
    if "street" in fields:
        return _parse_address(lat, lng, fields, key_prefix="")
    if split_words(fields.get("name", "")[:MAX_LABEL_LENGTH]):
        return _parse_point(lat, lng, fields)
    return _parse_address(lat, lng, fields, key_prefix="addr:")


def _parse_address(
    lat: float, lng: float, fields: Mapping[str, str], *, key_prefix: str
) -> AddressRecord | SkipReason:
    street = _parse_proper_name(fields.get(f"{key_prefix}street", ""))
    if not street:
        return SkipReason.NO_STREET
    numbers = _parse_numbers(fields.get("number") or fields.get("addr:housenumber", ""))
    if not numbers:
        return SkipReason.NO_NUMBER
    city = _parse_proper_name(fields.get(f"{key_prefix}city", ""))
    return AddressRecord(lat, lng, street, city, numbers)


def _parse_point(lat: float, lng: float, tags: Mapping[str, str]) -> PointRecord:
    return PointRecord(
        lat,
        lng,
        name=_normalize_text(tags["name"]),
        street=_parse_proper_name(tags.get("addr:street", "")),
        number_text=next(iter(_parse_numbers(tags.get("addr:housenumber", ""))), ""),
        city=_parse_proper_name(tags.get("addr:city", "")),
        is_landmark=any(tags.get(key) in values for key, values in LANDMARK_TAGS.items()),
    )


def _parse_degrees(text: str, *, limit: int) -> float:
    # Degrees never reach 1,000, so a comma can only be a decimal separator.
    degrees = float(text.replace(",", ".").replace("\N{MINUS SIGN}", "-"))
    if not -limit <= degrees <= limit:
        raise ValueError(f"degrees={degrees} is outside the range [-{limit}, {limit}]")
    return degrees


def _parse_numbers(text: str) -> dict[str, int]:
    """Parse a list such as "1354,1356 BIS". OpenAddresses uses 0 for an unknown number."""
    numbers = {}
    for item in NUMBER_LIST_PATTERN.split(NUMBER_FORMAT_PATTERN.sub("", _normalize_text(text))):
        digits = DIGITS_PATTERN.search(item)
        if digits and len(digits[0]) <= MAX_HOUSE_NUMBER_DIGITS and (value := int(digits[0])):
            numbers[item.strip()] = value
    return numbers


@lru_cache(WORD_CACHE_SIZE)
def _parse_proper_name(text: str) -> str:
    """Return a street or city for display, or "" if `text` has no searchable word."""
    name = _normalize_text(text)
    if not split_words(name):
        return ""
    return string.capwords(name) if name.isupper() else name


def _normalize_text(text: str) -> str:
    return unicodedata.normalize("NFC", SEPARATOR_PATTERN.sub(" ", text)).strip()[:MAX_LABEL_LENGTH]
