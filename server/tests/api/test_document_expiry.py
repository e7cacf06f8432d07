from datetime import datetime, time, timedelta

import pytest

from tests.factories.clients import set_online
from tests.factories.marketplace import (
    PARCEL,
    create_job,
    create_offer,
    create_request,
    fetch_job,
    fetch_nearby_ids,
    fetch_offer_status,
    post_acceptance,
    post_job_action,
    post_offer,
)
from tests.factories.verification import (
    build_date,
    fetch_provider,
    post_approval,
    set_expiry_date,
    submit_document,
)
from tests.support.database import run_task
from tests.support.responses import get_body, get_error


async def expire_document(context, document_type):
    await set_expiry_date(context, document_type, days=-1)
    await run_task(context, "expire-documents")


async def put_services(provider, *services):
    return await provider.put("/provider", json={"services": services, "radiusKm": 10})


async def test_task_sets_the_provider_pending_and_offline(provider, reviewer, context):
    await expire_document(context, "insurance")

    (stored,) = get_body(await reviewer.get("/staff/providers"))["items"]

    assert (stored["status"], stored["online"]) == ("pending", False)


async def test_task_withdraws_pending_offers(customer, provider, context):
    offer = await create_offer(provider, await create_request(customer))

    await expire_document(context, "insurance")

    assert await fetch_offer_status(customer, offer) == "withdrawn"


async def test_task_cancels_an_unstarted_job(customer, provider, context):
    job = await create_job(customer, provider, status="arrived")

    await expire_document(context, "insurance")

    assert (await fetch_job(customer, job))["status"] == "cancelled"


async def test_started_job_may_finish(customer, provider, context):
    job = await create_job(customer, provider, status="started")

    await expire_document(context, "insurance")

    assert get_body(await post_job_action(provider, job, "complete"))["status"] == "completed"


async def test_overdue_document_blocks_offers_before_the_task(customer, provider, context):
    await set_expiry_date(context, "insurance", days=-1)

    response = await post_offer(provider, await create_request(customer))

    assert get_error(response) == (403, "verification_required")


async def test_overdue_document_blocks_acceptance_before_the_task(customer, provider, context):
    offer = await create_offer(provider, await create_request(customer))

    await set_expiry_date(context, "licence", days=-1)

    assert get_error(await post_acceptance(customer, offer)) == (409, "provider_unavailable")


@pytest.mark.parametrize(("minutes", "expected_status"), [(-1, 200), (1, 403)])
async def test_document_expires_at_the_regions_midnight(
    provider, context, clock, minutes, expected_status
):
    await set_expiry_date(context, "insurance", days=1)
    midnight = datetime.combine(build_date(days=2), time(), context.settings.region.time_zone)

    clock.move_to((midnight + timedelta(minutes=minutes)).timestamp())

    assert (await set_online(provider)).status_code == expected_status


async def test_approved_renewal_restores_matching(customer, provider, reviewer, context):
    await set_expiry_date(context, "insurance", days=-1)
    request = await create_request(customer)

    await post_approval(reviewer, await submit_document(provider, "insurance"))
    await set_online(provider)

    assert await fetch_nearby_ids(provider) == [request["id"]]


async def test_dropping_rides_lifts_the_effect_of_an_expired_licence(provider, context):
    await expire_document(context, "licence")

    await put_services(provider, "parcel")

    assert (await fetch_provider(provider))["status"] == "verified"


async def test_overdue_licence_does_not_affect_a_courier(customer, provider, context):
    await put_services(provider, "parcel")
    parcel = await create_request(customer, **PARCEL)

    await set_expiry_date(context, "licence", days=-1)

    assert await fetch_nearby_ids(provider) == [parcel["id"]]


async def test_adding_rides_with_an_expired_licence_cannot_cancel_a_job(
    customer, provider, context
):
    await put_services(provider, "parcel")
    await expire_document(context, "licence")
    await create_job(customer, provider, **PARCEL)

    assert get_error(await put_services(provider, "parcel", "ride")) == (409, "open_jobs_exist")
