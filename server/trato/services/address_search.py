"""Address search: match names, resolve house numbers and corners, then rank."""

from collections.abc import Sequence
from functools import cache

from sqlalchemy import ARRAY, Executable, Integer, and_, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from trato.domain.address_query import parse_query
from trato.domain.address_ranking import calculate_distance_penalty, calculate_number_penalty
from trato.domain.distance import Point, calculate_haversine_km
from trato.models.addresses import Address, AddressName
from trato.schemas.locations import Location
from trato.services.address_candidates import Candidate, SearchResult, find_candidates
from trato.services.address_corners import find_corners

MAX_RESULT_COUNT = 8
# Results that score this much below the best one are omitted.
MAX_SCORE_GAP = 0.25


async def search_addresses(
    session: AsyncSession, *, query: str, origin: Point | None = None
) -> list[Location]:
    """Return the best matches for `query`. Of similar matches, the nearest to `origin` is first."""
    tokens = parse_query(query)
    if not tokens:
        return []
    candidates = await find_candidates(session, tokens, origin)
    results = [
        _build_result(candidate.name, position=candidate.name, score=candidate.score)
        for candidate in candidates
        if candidate.match.house_number is None
    ]
    results += await _find_house_numbers(session, candidates)
    results += await find_corners(session, tokens, origin)
    return [
        Location(lat=result.lat, lng=result.lng, label=result.label)
        for result in _rank_results(results, origin)
    ]


def _build_result(
    name: AddressName, *, position: Point, score: float, number_text: str = ""
) -> SearchResult:
    return SearchResult(
        position.lat,
        position.lng,
        label=name.format_label(number_text),
        score=score,
        deduplication_key=frozenset({name.normalized_label}),
    )


async def _find_house_numbers(
    session: AsyncSession, candidates: Sequence[Candidate]
) -> list[SearchResult]:
    """Return the typed number on each candidate street, or the numbers on either side of it."""
    streets = {candidate.name.id: candidate for candidate in candidates}
    numbers = {
        candidate.name.id: candidate.match.house_number
        for candidate in candidates
        if candidate.match.house_number
    }
    if not numbers:
        return []
    addresses = await session.execute(
        _build_number_statement(),
        {"street_ids": list(numbers), "numbers": [number.value for number in numbers.values()]},
    )
    results = []
    for address in addresses:
        street, typed_number = streets[address.street_id], numbers[address.street_id]
        penalty = calculate_number_penalty(typed_number, address.number, address.number_text)
        results.append(
            _build_result(
                street.name,
                position=address,
                score=street.score - penalty,
                number_text=address.number_text,
            )
        )
    return results


@cache
def _build_number_statement() -> Executable:
    """Select, for each street and number, the addresses at the next number down and up."""
    targets = (
        func.unnest(
            bindparam("street_ids", type_=ARRAY(Integer)),
            bindparam("numbers", type_=ARRAY(Integer)),
        )
        .table_valued("street_id", "number")
        .render_derived()
    )
    other = aliased(Address)
    is_on_street = other.street_id == targets.c.street_id
    lower = select(func.max(other.number)).where(is_on_street, other.number <= targets.c.number)
    upper = select(func.min(other.number)).where(is_on_street, other.number >= targets.c.number)
    bounds = array([lower.scalar_subquery(), upper.scalar_subquery()])
    return (
        select(Address.street_id, Address.number, Address.number_text, Address.lat, Address.lng)
        .join_from(
            targets,
            Address,
            and_(Address.street_id == targets.c.street_id, Address.number == any_(bounds)),
        )
        .order_by(Address.number, Address.id)
    )


def _rank_results(results: Sequence[SearchResult], origin: Point | None) -> list[SearchResult]:
    def calculate_final_score(result: SearchResult) -> float:
        distance_km = calculate_haversine_km(origin, result) if origin else 0
        return result.score - calculate_distance_penalty(distance_km)

    min_score = max((result.score for result in results), default=0) - MAX_SCORE_GAP
    relevant_results = [result for result in results if result.score >= min_score]
    distinct_results: dict[frozenset[str], SearchResult] = {}
    for result in sorted(relevant_results, key=calculate_final_score, reverse=True):
        distinct_results.setdefault(result.deduplication_key, result)
    return list(distinct_results.values())[:MAX_RESULT_COUNT]
