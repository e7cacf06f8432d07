import asyncio

from sqlalchemy import delete

from tests.factories.marketplace import create_job, create_offer, create_request, post_job_action
from tests.support.database import execute_statement
from tests.support.responses import get_body
from trato.models.events import Event


async def fetch_page(client, **parameters):
    return get_body(await client.get("/events", params=parameters))


async def test_replay_returns_a_cancellation_missed_while_disconnected(customer, provider):
    job = await create_job(customer, provider)
    since = (await fetch_page(customer))["latestEventId"]

    await post_job_action(provider, job, "cancel", reason="Flat tyre")

    assert (await fetch_page(customer, since=since))["items"] == [
        {
            "id": since + 1,
            "type": "job.status",
            "data": {
                "jobId": job["id"],
                "requestId": job["requestId"],
                "status": "cancelled",
                "actorId": provider.id,
            },
        }
    ]


async def test_concurrent_writes_get_consecutive_ids(customer, clients):
    providers = [await clients.create_provider() for _ in range(5)]
    requests = [await create_request(customer) for _ in range(5)]

    await asyncio.gather(*map(create_offer, providers, requests))

    assert [event["id"] for event in (await fetch_page(customer))["items"]] == list(range(1, 11))


async def test_next_cursor_is_the_since_of_the_next_page(customer):
    for _ in range(3):
        await create_request(customer)
    cursor = (await fetch_page(customer, limit=2))["nextCursor"]

    page = await fetch_page(customer, since=cursor)

    assert ([event["id"] for event in page["items"]], page["nextCursor"]) == ([3], None)


async def test_replay_past_retention_requires_a_resync(customer, context):
    for _ in range(2):
        await create_request(customer)

    await execute_statement(context, delete(Event).where(Event.id == 1))

    assert (await fetch_page(customer, since=0))["resyncRequired"] is True


async def test_since_ahead_of_the_log_requires_a_resync(customer):
    assert (await fetch_page(customer, since=7))["resyncRequired"] is True
