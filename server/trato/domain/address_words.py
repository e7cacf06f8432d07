"""Normalization and comparison of the words in addresses, and their keys in the index."""

import re
import unicodedata
from difflib import SequenceMatcher
from functools import lru_cache

from trato.domain.address_vocabulary import GENERIC_WORDS, STOP_WORDS, SYNONYM_GROUPS

# Prefix and typo keys cover only the start of a word, which bounds the size of the index.
KEY_LENGTH = 6
MIN_TYPO_KEY_LENGTH = 3
MIN_TYPO_RATIO = 0.75

EXACT_SIMILARITY = 1.0
PREFIX_SIMILARITY = 0.85
TYPO_SIMILARITY = 0.8

STOP_WORD_WEIGHT = 0.2
GENERIC_WORD_WEIGHT = 0.4
FULL_WORD_WEIGHT = 1.0

WORD_CACHE_SIZE = 4096
APOSTROPHE_PATTERN = re.compile("['`\u00b4\u2019]")
OPTIONAL_TEXT_PATTERN = re.compile(
    r"""
    (?<=\d)(st|nd|rd|th|ro|do)\b     # The ordinal suffix of "5th"
    | (?<=\d)\.(?=\d{3}\b)           # The thousands separator of "1.407"
    | (?<=\b[a-z]{2})-(?=[a-z]{2}\b) # The hyphen of "ta-ta"
    | (?<=\bmc)\s                    # The space of "mc donalds"
    """,
    re.VERBOSE,
)
WORD_PATTERN = re.compile(r"\d+|[^\W\d_]+")


def split_words(text: str) -> list[str]:
    """Return the words and numbers of `text` without case, accents or punctuation."""
    text = unicodedata.normalize("NFKD", APOSTROPHE_PATTERN.sub("", text)).casefold()
    text = "".join(character for character in text if not unicodedata.combining(character))
    return WORD_PATTERN.findall(OPTIONAL_TEXT_PATTERN.sub("", text))


@lru_cache(WORD_CACHE_SIZE)
def normalize_name(text: str) -> str:
    return " ".join(split_words(text))


def get_word_weight(word: str) -> float:
    """Return how much `word` contributes to identifying a name."""
    if word in STOP_WORDS:
        return STOP_WORD_WEIGHT
    if word in GENERIC_WORDS or (len(word) <= 2 and word.isalpha()):
        return GENERIC_WORD_WEIGHT
    return FULL_WORD_WEIGHT


@lru_cache(WORD_CACHE_SIZE)
def get_spellings(word: str) -> frozenset[str]:
    """Return `word` with its abbreviations and synonyms."""
    return frozenset({word}).union(*(group for group in SYNONYM_GROUPS if word in group))


@lru_cache(WORD_CACHE_SIZE)
def build_typo_keys(word: str) -> frozenset[str]:
    """Return keys for the start of `word` and for each deletion of one letter from it.

    Two words that differ by an insertion, deletion, substitution or transposition share a key.
    """
    if word.isdecimal():
        return frozenset()
    start = word[:KEY_LENGTH]
    variants = {start} | {start[:index] + start[index + 1 :] for index in range(len(start))}
    return frozenset(f"typo:{text}" for text in variants if len(text) >= MIN_TYPO_KEY_LENGTH)


def build_index_keys(word: str) -> set[str]:
    """Return the keys under which a name that contains `word` is indexed."""
    keys = set()
    for spelling in get_spellings(word):
        keys |= {f"word:{spelling}", *build_typo_keys(spelling)}
        if not spelling.isdecimal():
            keys |= {f"prefix:{spelling[:length]}" for length in range(1, KEY_LENGTH + 1)}
    return keys


def build_lookup_keys(query_word: str) -> dict[str, float]:
    """Return the keys that `query_word` can match, each with the similarity that it suggests."""
    return {
        f"word:{query_word}": EXACT_SIMILARITY,
        f"prefix:{query_word[:KEY_LENGTH]}": PREFIX_SIMILARITY,
        **dict.fromkeys(build_typo_keys(query_word), TYPO_SIMILARITY),
    }


@lru_cache(WORD_CACHE_SIZE)
def calculate_similarity(query_word: str, name_word: str) -> float:
    """Return 1 for the same word, less for a prefix or a typo, and 0 for another word."""
    return max(_compare_spelling(query_word, spelling) for spelling in get_spellings(name_word))


def _compare_spelling(query_word: str, spelling: str) -> float:
    if query_word == spelling:
        return EXACT_SIMILARITY
    if spelling.startswith(query_word) and not spelling.isdecimal():
        return PREFIX_SIMILARITY
    if build_typo_keys(query_word).isdisjoint(build_typo_keys(spelling)):
        return 0
    whole_ratio = _calculate_typo_ratio(query_word, spelling)
    prefix_ratio = _calculate_typo_ratio(query_word, spelling[: len(query_word)])
    return TYPO_SIMILARITY * max(whole_ratio, PREFIX_SIMILARITY * prefix_ratio)


def _calculate_typo_ratio(first: str, second: str) -> float:
    ratio = SequenceMatcher(None, first, second).ratio()
    return ratio if ratio >= MIN_TYPO_RATIO else 0
