from datetime import datetime

import pytest

from tests.factories.clients import set_online
from tests.factories.marketplace import create_job, post_job_action
from tests.support.responses import get_body


@pytest.fixture
def complete_ride_at(customer, provider, clock):
    async def complete_ride(time, price):
        clock.move_to(datetime.fromisoformat(time).timestamp())
        await set_online(provider)
        await create_job(customer, provider, status="completed", offeredPrice=price)

    return complete_ride


async def fetch_earnings(provider):
    return get_body(await provider.get("/provider/earnings"))


async def test_periods_start_at_the_regions_midnight(provider, complete_ride_at):
    await complete_ride_at("2026-09-27T23:30-03:00", 21000)  # The previous Sunday
    await complete_ride_at("2026-09-30T23:30-03:00", 22000)  # October in UTC
    await complete_ride_at("2026-10-01T23:30-03:00", 23000)  # Today in UTC
    await complete_ride_at("2026-10-02T00:30-03:00", 24000)

    earnings = await fetch_earnings(provider)

    totals = {period: earnings[period]["total"] for period in ("today", "week", "month")}
    assert totals == {"today": 24000, "week": 69000, "month": 47000}


async def test_week_has_a_total_for_each_day(provider, complete_ride_at):
    await complete_ride_at("2026-09-29T09:00-03:00", 20000)
    await complete_ride_at("2026-09-29T10:00-03:00", 25000)

    days = (await fetch_earnings(provider))["week"]["days"]

    assert [day["total"] for day in days] == [0, 45000, 0, 0, 0, 0, 0]


@pytest.mark.parametrize(("status", "action"), [("assigned", "cancel"), ("started", "complete")])
async def test_cancelled_or_failed_job_earns_nothing(customer, provider, status, action):
    job = await create_job(customer, provider, status=status)

    get_body(await post_job_action(provider, job, action, outcome="ended_early", reason="Tyre"))

    assert (await fetch_earnings(provider))["month"]["total"] == 0
