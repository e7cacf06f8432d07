"""Parsing of the text that a user types into address search."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from trato.domain.address_vocabulary import CORNER_WORDS, NUMBER_WORDS, UNIT_WORDS
from trato.domain.address_words import FULL_WORD_WEIGHT, get_word_weight, normalize_name

MAX_TOKEN_COUNT = 12
MAX_CORNER_SPLIT_COUNT = 3
TRAILING_WEIGHT_FACTOR = 0.25

UNIT_PATTERN = re.compile(rf"(\d.*?) (?:{'|'.join(UNIT_WORDS)})\b.*")
NUMBER_WORD_PATTERN = re.compile(rf"\b(?:{'|'.join(NUMBER_WORDS)}) (?=\d)")
# "ejido entre colonia y mercedes" names a block, which is searched as its first corner.
BLOCK_PATTERN = re.compile(r" entre (.+?) y .*")


@dataclass(frozen=True)
class Token:
    word: str
    # True after the name and its number or comma, where people add a district or a city.
    is_trailing: bool

    @property
    def weight(self) -> float:
        return get_word_weight(self.word) * (TRAILING_WEIGHT_FACTOR if self.is_trailing else 1)


def parse_query(query: str) -> list[Token]:
    """Return the tokens of `query`, up to an apartment if it names one."""
    text = " , ".join(normalize_name(part) for part in query.replace("&", " y ").split(","))
    text = UNIT_PATTERN.sub(r"\1", text)
    text = NUMBER_WORD_PATTERN.sub("", text)
    text = BLOCK_PATTERN.sub(r" y \1", text)

    tokens = []
    has_name = is_after_number = is_after_comma = False
    for word in text.split():
        if word == ",":
            is_after_comma = has_name
        elif word.isdecimal():
            tokens.append(Token(word, is_trailing=is_after_number))
            is_after_number = has_name
        else:
            tokens.append(Token(word, is_trailing=is_after_number or is_after_comma))
            has_name = has_name or get_word_weight(word) == FULL_WORD_WEIGHT
    return tokens[:MAX_TOKEN_COUNT]


def split_corner(tokens: Sequence[Token]) -> list[tuple[Sequence[Token], Sequence[Token]]]:
    """Return each way to read `tokens` as two streets. A name can itself contain "y"."""
    return [
        (tokens[:index], tokens[index + 1 :])
        for index in range(1, len(tokens) - 1)
        if tokens[index].word in CORNER_WORDS and not tokens[index].is_trailing
    ][:MAX_CORNER_SPLIT_COUNT]
