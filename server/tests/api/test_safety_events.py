import asyncio
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest

from tests.factories.marketplace import create_job, fetch_job, post_job_action
from tests.factories.safety import post_safety_event
from tests.support.database import run_task
from tests.support.responses import get_body, get_items


@pytest.fixture
async def job(customer, provider):
    return await create_job(customer, provider, status="started")


@pytest.fixture
def mail(replace_gateways):
    gateway = AsyncMock()
    replace_gateways(mail=gateway)
    return gateway


async def test_event_records_the_callers_share_token(customer, job):
    assert get_body(await post_safety_event(customer, job))["shareToken"] == job["shareToken"]


async def test_concurrent_retries_store_one_event(customer, job, reviewer):
    event_id = str(uuid4())

    await asyncio.gather(*(post_safety_event(customer, job, id=event_id) for _ in range(3)))

    assert len(get_items(await reviewer.get("/staff/safety-events"))) == 1


async def test_queued_event_is_accepted_after_the_job_closes(customer, provider, job):
    await post_job_action(provider, job, "complete")

    assert (await post_safety_event(customer, job, kind="call")).status_code == 201


@pytest.mark.parametrize(("kind", "expected"), [("share", True), ("call", False)])
async def test_only_a_share_starts_the_customers_tracking(customer, job, kind, expected):
    await post_safety_event(customer, job, kind=kind)

    assert (await fetch_job(customer, job))["sharesLocation"] is expected


async def test_staff_see_position_and_both_parties(customer, provider, job, reviewer):
    await post_safety_event(customer, job, lat=-34.9, lng=-56.2)

    (event,) = get_items(await reviewer.get("/staff/safety-events"))

    phones = [event["job"][party]["phone"] for party in ("customer", "provider")]
    assert (event["lat"], phones) == (-34.9, [customer.phone, provider.phone])


async def test_staff_do_not_receive_the_share_token(customer, job, reviewer):
    await post_safety_event(customer, job)

    assert job["shareToken"] not in (await reviewer.get("/staff/safety-events")).text


async def test_event_is_mailed_once(customer, job, context, mail):
    await post_safety_event(customer, job, kind="call")

    for _ in range(2):
        await run_task(context, "mail-safety-events")

    subjects = [call.args[0] for call in mail.send_mail.await_args_list]
    assert subjects == ["Trato safety: a customer opened an emergency call"]


async def test_failed_mail_is_retried(customer, job, context, mail):
    mail.send_mail.side_effect = [ConnectionRefusedError, None]
    get_body(await post_safety_event(customer, job))

    for _ in range(3):
        await run_task(context, "mail-safety-events")

    assert mail.send_mail.await_count == 2
