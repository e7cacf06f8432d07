"""Fixed-window rate limits. A hit counts only if its transaction commits."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import bindparam, case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from trato.errors import RateLimitedError
from trato.models.rate_limits import RateLimitCounter

_IS_WINDOW_OPEN = RateLimitCounter.resets_at > bindparam("now")
_COUNT_HIT = (
    insert(RateLimitCounter)
    .values(key=bindparam("counter_key"), hit_count=1, resets_at=bindparam("window_end"))
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "hit_count": case((_IS_WINDOW_OPEN, RateLimitCounter.hit_count + 1), else_=1),
            "resets_at": case(
                (_IS_WINDOW_OPEN, RateLimitCounter.resets_at), else_=bindparam("window_end")
            ),
        },
    )
    .returning(RateLimitCounter.hit_count, RateLimitCounter.resets_at)
    .execution_options(dml_strategy="raw")
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, subject: object) -> None:
    """Count one hit of `subject`, and raise `RateLimitedError` if it exceeds `limit`."""
    now = datetime.now(UTC)
    result = await session.execute(
        _COUNT_HIT,
        {"counter_key": f"{limit.name}:{subject}", "now": now, "window_end": now + limit.window},
    )
    hit_count, resets_at = result.one()
    if hit_count > limit.max_count:
        raise RateLimitedError(
            f"{limit.name} is limited to {limit.max_count} in {limit.window.total_seconds():.0f} s",
            retry_at=resets_at,
        )
