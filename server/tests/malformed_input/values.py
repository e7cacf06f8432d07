"""Hypothesis strategies for values that a field of a given JSON schema does not expect."""

import json
from base64 import urlsafe_b64encode

from hypothesis import strategies as st

NIL_UUID = "00000000-0000-0000-0000-000000000000"

NUMBERS = [
    *(0, -1, -0.0, 0.5, 90, -90, 180, -180, 2**31, 2**63, -(2**63) - 1, 10**400),
    *(5e-324, 1e-200, 1e308, float("nan"), float("inf"), "NaN", "1e999", "1,5", True),
]
TEXTS = [
    *("", " ", "\n", "\x00", "a\x00b", "\ud800", "\u202e", "\u0301", "\ufdfa" * 80, "😀" * 80),
    *("%", "_", "\\", "'", '"', "{0}", "%s", "%ff", "a & !b:*", "<b>", "../..", "y", "a y b"),
    *("²", "٣٣٣٣", "0", "-1", "9" * 30, "a " + "9" * 30, "a " * 99, "1" * 5000),
    *(f"/files/{NIL_UUID}", f"/files/{NIL_UUID}\n", "+59899123456\n", "+598000000000000"),
]
TIMES = [
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "0000-01-01T00:00:00Z"),
    *("1970-01-01T00:00:00Z", "3000-01-01T00:00:00Z", "2027-01-01T00:00:00", "2027-02-30"),
    *("2016-12-31T23:59:60Z", "0001-01-01", "0000-01-01", "9999-12-31", -(10**11), 10**18),
]
CURSORS = [
    urlsafe_b64encode(json.dumps([sort_value, NIL_UUID]).encode()).decode()
    for sort_value in [*NUMBERS, *TIMES, None]
]

json_values = st.recursive(
    st.none() | st.integers() | st.floats() | st.text() | st.sampled_from(NUMBERS + TEXTS),
    lambda items: st.lists(items, max_size=3) | st.dictionaries(st.text(), items, max_size=3),
    max_leaves=4,
)


def list_edge_cases(name, schema, record_ids):
    """Return values near the type of `schema`, which get further than a value of another type."""
    if name == "cursor":
        return CURSORS
    if schema.get("format") in ("date", "date-time"):
        return TIMES
    if schema.get("format") == "uuid":
        return [NIL_UUID, *record_ids]
    return NUMBERS if schema["type"] in ("integer", "number") else schema.get("enum", TEXTS)


def build_value_strategy(name, schema, record_ids):
    edge_cases = st.sampled_from(list_edge_cases(name, schema, record_ids))
    return st.sampled_from([edge_cases, edge_cases, json_values]).flatmap(lambda values: values)
