import pytest
from hypothesis import given
from hypothesis import strategies as st

from trato.domain.masking import MASK, mask_phone_numbers


@pytest.mark.parametrize(
    "number",
    [
        "099 123 456",
        "099123456",
        "+598 99 123 456",
        "(+598) 99123456",
        "(099) 123-456",
        "2 901 23 45",
        "2901-2345",
        "29-01-23-45",
        "0 9 9 1 2 3 4 5 6",
        "099.123.456",
        "099/123/456",
        "099, 123, 456",
        "099_123_456",
        "099\n123\n456",
        "099 \N{EN DASH} 123 \N{EN DASH} 456",
        "\N{ZERO WIDTH SPACE}".join("099123456"),
        "\N{FULLWIDTH DIGIT NINE}" * 8,
        "zero nine nine one two three four five six",
        "Cero nueve nueve 123 cuatro cinco seis",
        "cero noventa y nueve ciento veintitrés cuatrocientos cincuenta y seis",
    ],
)
def test_phone_number_is_masked(number):
    assert mask_phone_numbers(f"call {number} now") == f"call {MASK} now"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("wa.me/59899123456", "wa.me/•••"),
        ("cel099123456", "cel•••"),
        ("$099123456", "$•••"),
        ("$1500 099 123 456 14:30", "$1500 ••• 14:30"),
        ("099123456 or 098654321", "••• or •••"),
    ],
)
def test_text_around_a_phone_number_is_kept(text, expected):
    assert mask_phone_numbers(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "$1500 at 14:30",
        "$1500, $1800 or $ 2.000,50",
        "$12.500.000",
        "1500-2000 pesos",
        "Rivera 2633 apt 1204",
        "Rivera 2633/1204",
        "Rivera 2633 301",
        "Rivera 2633, 14:30",
        "18 de Julio 1357, 11200 Montevideo",
        "2027-01-15",
        "2027-01-15 14:30",
        "15/01/2027 14:30-15:00",
        "15.1.27, 9:05",
        "plate SBA 1234",
        "SBA 1234, 1500 pesos",
        "-34.9078, -56.2011",
        "120x80x100 cm, 2500 kg",
        "dos o tres cajas, Treinta y Tres 1374",
    ],
)
def test_other_numbers_are_unchanged(text):
    assert mask_phone_numbers(text) == text


@given(st.from_regex(r"(\+598 ?|0)9( ?[0-9]){7}", fullmatch=True), st.sampled_from(" .-/"))
def test_mobile_number_is_masked_in_any_grouping(digit_groups, separator):
    number = digit_groups.replace(" ", separator)

    assert mask_phone_numbers(f"call {number}") == f"call {MASK}"


@given(
    st.integers(1, 999_999),
    st.dates().map(lambda day: day.replace(year=2028)),
    st.times(),
    st.sampled_from(["%Y-%m-%d", "%d/%m/%Y", "%m/%d/%y"]),
)
def test_adjacent_price_date_and_time_are_unchanged(price, day, time, date_format):
    text = f"${price} {day:{date_format}} {time:%H:%M}"

    assert mask_phone_numbers(text) == text
