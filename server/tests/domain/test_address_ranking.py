import pytest
from hypothesis import given
from hypothesis import strategies as st

from trato.domain.address_query import parse_query
from trato.domain.address_ranking import HouseNumber, calculate_number_penalty, match_name

STREET_WORDS = ["avenida", "18", "de", "julio"]


def match_street(query):
    return match_name(parse_query(query), words=STREET_WORDS, context_words=[], is_street=True)


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("18 de julio", None),
        ("18 de julio 18", HouseNumber(18, None)),
        ("18 de julio 1357 bis", HouseNumber(1357, "bis")),
        ("18 de julio nro. 1357 apto 4", HouseNumber(1357, None)),
        ("18 de julio 99999999999", None),
    ],
)
def test_house_number_is_the_first_number_outside_the_name(query, expected):
    assert match_street(query).house_number == expected


@given(st.text().filter(parse_query))
def test_query_coverage_is_a_share(query):
    assert 0 <= match_street(query).query_coverage <= 1


@given(st.integers(0, 5000))
def test_closer_number_with_a_suffix_beats_a_farther_number(number_gap):
    typed_number, number = HouseNumber(100, None), 100 + number_gap

    closer_penalty = calculate_number_penalty(typed_number, number, f"{number} BIS")

    assert closer_penalty < calculate_number_penalty(typed_number, number + 1, str(number + 1))
