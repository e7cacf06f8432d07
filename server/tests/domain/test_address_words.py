import string

import pytest
from hypothesis import given
from hypothesis import strategies as st

from trato.domain.address_words import (
    build_index_keys,
    build_lookup_keys,
    calculate_similarity,
    split_words,
)

LETTERS = st.sampled_from(string.ascii_lowercase)
WORDS = st.text(LETTERS, min_size=4, max_size=14)


@st.composite
def generate_word_with_typo(draw):
    word, letter = draw(WORDS), draw(LETTERS)
    index = draw(st.integers(0, len(word) - 2))
    first, second = word[index : index + 2]
    edits = [second, letter + second, letter + first + second, second + first]
    return word, word[:index] + draw(st.sampled_from(edits)) + word[index + 2 :]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("YAGUARÓN", ["yaguaron"]),
        ("Yaguaro\u0301n", ["yaguaron"]),
        ("Av.Gral.Rivera,2500bis", ["av", "gral", "rivera", "2500", "bis"]),
        ("O\u2019Higgins", ["ohiggins"]),
        ("1.407", ["1407"]),
        ("5th St", ["5", "st"]),
        ("Ta-Ta", ["tata"]),
        ("Jean-Jaurès", ["jean", "jaures"]),
        ("Mc Donald's", ["mcdonalds"]),
        ("Тверская", ["тверская"]),
        ("%_\\ 🚕", []),
    ],
)
def test_split_words_normalizes_text(text, expected):
    assert split_words(text) == expected


def test_similarity_falls_from_exact_to_prefix_to_typo_to_unrelated():
    exact, prefix, typo, unrelated = (
        calculate_similarity(word, "ellauri") for word in ("ellauri", "ella", "elauri", "ejido")
    )

    assert exact > prefix > typo > unrelated == 0


@pytest.mark.parametrize("query_word", ["182", "1826"])
def test_numbers_have_no_prefixes_or_typos(query_word):
    assert calculate_similarity(query_word, "1825") == 0


@given(generate_word_with_typo())
def test_word_with_one_typo_shares_a_key_with_the_word(word_with_typo):
    word, typo = word_with_typo

    assert build_index_keys(word) & build_lookup_keys(typo).keys()


@given(WORDS, st.integers(1, 14))
def test_prefix_shares_a_key_with_the_word(word, length):
    assert build_index_keys(word) & build_lookup_keys(word[:length]).keys()
