"""Retrieval of the streets and named points that resemble a query."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from sqlalchemy import ARRAY, Double, Integer, Select, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.address_query import Token
from trato.domain.address_ranking import PROMINENCE_WEIGHT, NameMatch, match_name
from trato.domain.address_words import build_lookup_keys
from trato.domain.distance import Point
from trato.models.addresses import AddressKey, AddressName

MAX_CANDIDATE_COUNT = 50
MIN_QUERY_COVERAGE = 0.5
# Among names with the same keys, retrieval prefers the shorter and the nearer.
PENALTY_PER_WORD = 0.02
PENALTY_PER_DEGREE = 0.3


@dataclass(frozen=True)
class Candidate:
    name: AddressName
    match: NameMatch

    @property
    def score(self) -> float:
        return self.match.score + PROMINENCE_WEIGHT * self.name.prominence


@dataclass(frozen=True)
class SearchResult:
    lat: float
    lng: float
    label: str
    score: float
    # Results with the same key are alternatives, of which only the best is returned.
    deduplication_key: frozenset[str]


async def find_candidates(
    session: AsyncSession, tokens: Sequence[Token], origin: Point | None
) -> list[Candidate]:
    """Return the names that match `tokens`, best first."""
    lookups = [
        (key, token_index, similarity * token.weight)
        for token_index, token in enumerate(tokens)
        for key, similarity in build_lookup_keys(token.word).items()
    ]
    keys, token_indexes, weights = map(list, zip(*lookups, strict=True))
    names = await session.scalars(
        _build_retrieval_statement(),
        {
            "keys": keys,
            "token_indexes": token_indexes,
            "weights": weights,
            "lat": origin.lat if origin else None,
            "lng": origin.lng if origin else None,
        },
    )
    candidates = []
    for name in names:
        match = match_name(
            tokens, words=name.words, context_words=name.context_words, is_street=name.is_street
        )
        if match.query_coverage >= MIN_QUERY_COVERAGE:
            candidates.append(Candidate(name, match))
    return sorted(candidates, key=lambda candidate: -candidate.score)


@cache
def _build_retrieval_statement() -> Select[AddressName]:
    """Select the names with the highest sum, over the tokens, of the best matching key."""
    lookups = (
        func.unnest(
            bindparam("keys", type_=ARRAY(Text)),
            bindparam("token_indexes", type_=ARRAY(Integer)),
            bindparam("weights", type_=ARRAY(Double)),
        )
        .table_valued("key", "token_index", "weight")
        .render_derived()
    )
    hits = (
        select(func.unnest(AddressKey.name_ids).label("name_id"), lookups)
        .join_from(lookups, AddressKey, AddressKey.key == lookups.c.key)
        .subquery()
    )
    token_hits = (
        select(hits.c.name_id, func.max(hits.c.weight).label("weight"))
        .group_by(hits.c.name_id, hits.c.token_index)
        .subquery()
    )
    name_hits = (
        select(token_hits.c.name_id, func.sum(token_hits.c.weight).label("weight"))
        .group_by(token_hits.c.name_id)
        .subquery()
    )
    lat_offset = func.abs(AddressName.lat - bindparam("lat"))
    lng_offset = func.abs(AddressName.lng - bindparam("lng"))
    estimated_score = (
        name_hits.c.weight
        + PROMINENCE_WEIGHT * AddressName.prominence
        - PENALTY_PER_WORD * func.cardinality(AddressName.words)
        - PENALTY_PER_DEGREE * func.coalesce(lat_offset + lng_offset, 0.0)
    )
    return (
        select(AddressName)
        .join(name_hits, name_hits.c.name_id == AddressName.id)
        .order_by(estimated_score.desc(), AddressName.id)
        .limit(MAX_CANDIDATE_COUNT)
    )
