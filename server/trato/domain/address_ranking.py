"""Scores for address search. The text decides first; prominence and distance break near ties."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from trato.domain.address_query import Token
from trato.domain.address_words import calculate_similarity, get_word_weight, split_words

MAX_HOUSE_NUMBER_DIGITS = 9

# Credit for a token that is not in the name, relative to an exact word of the name.
HOUSE_NUMBER_CREDIT = 0.8
CONTEXT_CREDIT = 0.7

# Terms of a score, relative to a query coverage of 1.
NAME_COVERAGE_WEIGHT = 0.15
LAST_WORD_BONUS = 0.03
WORD_ORDER_BONUS = 0.03
PROMINENCE_WEIGHT = 0.1
MAX_DISTANCE_PENALTY = 0.12
MISSING_NUMBER_PENALTY = 0.08
MAX_NUMBER_GAP_PENALTY = 0.2

# The values at which the two graded penalties reach half of their maximum.
HALF_PENALTY_DISTANCE_KM = 4
HALF_PENALTY_NUMBER_GAP = 100

MAJOR_STREET_ADDRESS_COUNT = 1000
LANDMARK_PROMINENCE = 1.0
POINT_PROMINENCE = 0.3


@dataclass(frozen=True)
class HouseNumber:
    value: int
    # The next word of the query, which tells 350 BIS from 350.
    suffix: str | None


@dataclass(frozen=True)
class NameMatch:
    # The weighted share of the query that the name explains, from 0 to 1.
    query_coverage: float
    score: float
    house_number: HouseNumber | None


def match_name(
    tokens: Sequence[Token], *, words: Sequence[str], context_words: Sequence[str], is_street: bool
) -> NameMatch:
    """Compare `tokens` with the `words` of a name and the `context_words` of its location."""
    word_indexes = _align_words(tokens, words)
    credits = {
        token_index: calculate_similarity(tokens[token_index].word, words[word_index])
        for token_index, word_index in word_indexes.items()
    }
    name_coverage = sum(
        credits[token_index] * get_word_weight(words[word_index])
        for token_index, word_index in word_indexes.items()
    ) / sum(map(get_word_weight, words))

    house_number = None
    for index, token in enumerate(tokens):
        if index in word_indexes:
            continue
        if is_street and house_number is None and _is_house_number(token.word):
            suffix = tokens[index + 1].word if index + 1 < len(tokens) else None
            house_number = HouseNumber(int(token.word), suffix)
            credits[index] = HOUSE_NUMBER_CREDIT
        else:
            similarities = (calculate_similarity(token.word, word) for word in context_words)
            credits[index] = CONTEXT_CREDIT * max(similarities, default=0)

    weights = [token.weight for token in tokens]
    query_coverage = sum(credits[index] * weights[index] for index in credits) / sum(weights)
    matched_indexes = list(word_indexes.values())
    score = (
        query_coverage
        + NAME_COVERAGE_WEIGHT * name_coverage
        # A street that is named after a person is known by the surname.
        + LAST_WORD_BONUS * (len(words) - 1 in matched_indexes)
        + WORD_ORDER_BONUS * (matched_indexes == sorted(matched_indexes))
    )
    return NameMatch(query_coverage, score, house_number)


def calculate_street_prominence(address_count: int) -> float:
    return min(1, math.log(address_count, MAJOR_STREET_ADDRESS_COUNT))


def calculate_distance_penalty(distance_km: float) -> float:
    return MAX_DISTANCE_PENALTY * distance_km / (distance_km + HALF_PENALTY_DISTANCE_KM)


def calculate_number_penalty(typed_number: HouseNumber, number: int, number_text: str) -> float:
    """Return the penalty for offering the address `number_text` in place of `typed_number`."""
    number_gap = abs(number - typed_number.value)
    suffixes = split_words(number_text)[1:]
    # Prefer the typed suffix, then no suffix, then any other. Each step is less than one number.
    suffix_gap = 0.0 if suffixes == [typed_number.suffix] else 0.8 if suffixes else 0.4
    gap = number_gap + suffix_gap
    gap_penalty = MAX_NUMBER_GAP_PENALTY * gap / (gap + HALF_PENALTY_NUMBER_GAP)
    return gap_penalty + (MISSING_NUMBER_PENALTY if number_gap else 0)


def _is_house_number(word: str) -> bool:
    return word.isdecimal() and len(word) <= MAX_HOUSE_NUMBER_DIGITS


def _align_words(tokens: Sequence[Token], words: Sequence[str]) -> dict[int, int]:
    """Pair tokens with words one to one, most similar first. Return word index by token index."""
    pairs = sorted(
        (-similarity, token_index, word_index)
        for token_index, token in enumerate(tokens)
        for word_index, word in enumerate(words)
        if (similarity := calculate_similarity(token.word, word))
    )
    word_indexes: dict[int, int] = {}
    for _, token_index, word_index in pairs:
        if token_index not in word_indexes and word_index not in word_indexes.values():
            word_indexes[token_index] = word_index
    return dict(sorted(word_indexes.items()))
