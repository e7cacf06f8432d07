from calendar import monthrange
from collections.abc import Mapping
from datetime import date, datetime, time, timedelta

from sqlalchemy import BigInteger, Date, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import JobStatus, Role
from trato.models.accounts import User
from trato.models.jobs import Job
from trato.schemas.earnings import Earnings, EarningsDay, EarningsPeriod
from trato.services.accounts import require_role
from trato.settings import Region


async def get_earnings(session: AsyncSession, *, user: User, region: Region) -> Earnings:
    """Sum the agreed prices of successful jobs by their completion day in the region."""
    require_role(user, Role.PROVIDER)
    today = region.get_today()
    week_start = today - timedelta(days=today.weekday())
    month_start = today.replace(day=1)
    _, month_day_count = monthrange(today.year, today.month)
    earliest_time = datetime.combine(min(week_start, month_start), time(), region.time_zone)

    local_date = cast(func.timezone(region.time_zone.key, Job.closed_at), Date).label("date")
    total = cast(func.sum(Job.agreed_price), BigInteger).label("total")
    rows = await session.execute(
        select(local_date, total, func.count().label("job_count"))
        .where(
            Job.provider_id == user.id,
            Job.closed_at >= earliest_time,
            Job.status == JobStatus.COMPLETED,
            Job.outcome.is_(None),
        )
        .group_by(local_date)
    )
    days = {row.date: EarningsDay.model_validate(row) for row in rows}
    return Earnings(
        currency=region.currency,
        today=_build_period(days, today, day_count=1),
        week=_build_period(days, week_start, day_count=7),
        month=_build_period(days, month_start, day_count=month_day_count),
    )


def _build_period(
    days_with_jobs: Mapping[date, EarningsDay], start_date: date, *, day_count: int
) -> EarningsPeriod:
    dates = [start_date + timedelta(days=index) for index in range(day_count)]
    days = [days_with_jobs.get(day, EarningsDay(date=day)) for day in dates]
    return EarningsPeriod(
        total=sum(day.total for day in days),
        job_count=sum(day.job_count for day in days),
        days=days,
    )
