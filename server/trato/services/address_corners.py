"""Street corners. The index has no road geometry, so addresses locate them."""

from collections.abc import Sequence
from functools import cache
from itertools import product

from sqlalchemy import Select, bindparam, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from trato.domain.address_labels import build_label, format_corner
from trato.domain.address_query import Token, split_corner
from trato.domain.distance import Point
from trato.models.addresses import Address
from trato.services.address_candidates import Candidate, SearchResult, find_candidates
from trato.services.addresses import build_radius_filter, build_squared_distance

# Two streets meet if an address of one is this close to an address of the other. Those of
# parallel streets in Montevideo come as close as 43 m.
MAX_CORNER_GAP_KM = 0.04
MAX_STREET_PAIR_COUNT = 12
# After a corner is found, pairs that score this much lower are not tried.
MAX_CORNER_SCORE_GAP = 0.05


async def find_corners(
    session: AsyncSession, tokens: Sequence[Token], origin: Point | None
) -> list[SearchResult]:
    """Return the corners that `tokens` can name, as in "18 de julio y ejido"."""
    pairs: list[tuple[Candidate, Candidate]] = []
    for first_tokens, second_tokens in split_corner(tokens):
        first_streets = await _find_streets(session, first_tokens, origin)
        second_streets = await _find_streets(session, second_tokens, origin)
        pairs += [
            (first, second)
            for first, second in product(first_streets, second_streets)
            if first.name.words != second.name.words
        ]

    corners: list[SearchResult] = []
    for pair in sorted(pairs, key=_score_pair, reverse=True)[:MAX_STREET_PAIR_COUNT]:
        if corners and _score_pair(pair) < corners[0].score - MAX_CORNER_SCORE_GAP:
            break
        if corner := await _locate_corner(session, pair):
            corners.append(corner)
    return corners


async def _find_streets(
    session: AsyncSession, tokens: Sequence[Token], origin: Point | None
) -> list[Candidate]:
    return [
        candidate
        for candidate in await find_candidates(session, tokens, origin)
        if candidate.name.is_street and candidate.match.house_number is None
    ]


def _score_pair(pair: tuple[Candidate, Candidate]) -> float:
    return (pair[0].score + pair[1].score) / 2


async def _locate_corner(
    session: AsyncSession, pair: tuple[Candidate, Candidate]
) -> SearchResult | None:
    first, second = pair[0].name, pair[1].name
    shorter, longer = sorted((first, second), key=lambda street: street.prominence)
    result = await session.execute(
        _build_corner_statement(), {"shorter_street_id": shorter.id, "longer_street_id": longer.id}
    )
    position = result.first()
    if position is None:
        return None
    title = format_corner(first.title, second.title, is_number_first=first.is_number_first)
    return SearchResult(
        position.lat,
        position.lng,
        label=build_label(title, first.detail),
        score=_score_pair(pair),
        deduplication_key=frozenset({first.normalized_label, second.normalized_label}),
    )


@cache
def _build_corner_statement() -> Select[float, float]:
    """Select the midpoint of the closest addresses, with one index probe per shorter-street row."""
    address = aliased(Address)
    squared_distance = build_squared_distance(address.lat, address.lng).label("squared_distance")
    neighbour = (
        select(Address.lat, Address.lng, squared_distance)
        .where(
            Address.street_id == bindparam("longer_street_id"),
            build_radius_filter(address.lat, address.lng, MAX_CORNER_GAP_KM),
        )
        .order_by(squared_distance)
        .limit(1)
        .lateral()
    )
    return (
        select(
            ((address.lat + neighbour.c.lat) * 0.5).label("lat"),
            ((address.lng + neighbour.c.lng) * 0.5).label("lng"),
        )
        .join_from(address, neighbour, true())
        .where(address.street_id == bindparam("shorter_street_id"))
        .order_by(neighbour.c.squared_distance)
        .limit(1)
    )
