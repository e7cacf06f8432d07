import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories.files import upload_image
from tests.factories.marketplace import create_job, create_offer, create_request, post_acceptance
from tests.factories.safety import post_message
from tests.support.database import dump_database
from tests.support.responses import get_body, get_error, get_items


@pytest.fixture
async def offer(customer, provider):
    return await create_offer(provider, await create_request(customer))


async def fetch_page(client, record, **parameters):
    return get_body(await client.get(f"/threads/{record['threadId']}/messages", params=parameters))


async def fetch_texts(client, record, **parameters):
    return [item["text"] for item in (await fetch_page(client, record, **parameters))["items"]]


async def test_job_continues_the_thread_of_its_offer(customer, provider, offer):
    await post_message(provider, offer, "Five minutes away")

    job = get_body(await post_acceptance(customer, offer))

    assert await fetch_texts(customer, job) == ["Five minutes away"]


async def test_phone_number_is_masked_before_storing(customer, provider, offer, context):
    await post_message(customer, offer, "call 099 123 456")

    assert await fetch_texts(provider, offer) == ["call •••"]
    assert "099 123 456" not in await dump_database(context)


async def test_concurrent_retries_store_one_message(customer, offer):
    message_id = str(uuid4())

    responses = await asyncio.gather(
        *(post_message(customer, offer, id=message_id) for _ in range(3))
    )

    assert [response.status_code for response in responses] == [201] * 3
    assert await fetch_texts(customer, offer) == ["Hello"]


async def test_retry_succeeds_after_the_thread_became_read_only(customer, offer):
    message = get_body(await post_message(customer, offer))
    await customer.post(f"/requests/{offer['requestId']}/cancel")

    assert get_body(await post_message(customer, offer, id=message["id"])) == message


async def test_cursor_leads_to_older_messages(customer, offer):
    for text in ("a", "b", "c", "d"):
        await post_message(customer, offer, text)

    cursor = (await fetch_page(customer, offer, limit=2))["nextCursor"]

    assert await fetch_texts(customer, offer, cursor=cursor) == ["b", "a"]


async def test_message_event_carries_no_text(customer, provider, offer, sockets):
    socket = await sockets.open_authenticated(provider)

    message = get_body(await post_message(customer, offer))

    assert (await socket.receive_message("chat.message"))["data"] == {
        "threadId": offer["threadId"],
        "messageId": message["id"],
        "senderId": customer.id,
    }


async def test_unread_count_covers_messages_after_the_read_receipt(customer, provider, offer):
    first_message, *_ = [get_body(await post_message(customer, offer)) for _ in range(3)]
    await post_message(provider, offer)

    await provider.post(f"/threads/{offer['threadId']}/read", json=first_message)

    unread_counts = get_items(await provider.get("/threads/unread"))
    assert unread_counts == [{"threadId": offer["threadId"], "unreadCount": 2}]


async def test_other_threads_become_read_only_on_acceptance(customer, clients, offer):
    request = get_body(await customer.get(f"/requests/{offer['requestId']}"))

    await post_acceptance(customer, await create_offer(await clients.create_provider(), request))

    assert get_error(await post_message(customer, offer)) == (409, "thread_read_only")


@pytest.mark.parametrize(("hours", "expected_status"), [(23.9, 201), (24, 409)])
async def test_thread_is_read_only_24_hours_after_the_job(
    customer, provider, clock, hours, expected_status
):
    job = await create_job(customer, provider, status="completed")

    clock.shift(timedelta(hours=hours))

    assert (await post_message(customer, job)).status_code == expected_status


@pytest.mark.parametrize("text", [" ", "x" * 2001])
async def test_empty_or_long_text_is_refused(customer, offer, text):
    assert get_error(await post_message(customer, offer, text)) == (422, "invalid_input")


async def test_message_61_in_a_minute_is_refused(customer, offer):
    for _ in range(60):
        get_body(await post_message(customer, offer))

    assert get_error(await post_message(customer, offer)) == (429, "rate_limited")


async def test_image_is_readable_by_the_other_party_only(customer, provider, offer, reviewer):
    url = await upload_image(customer, "chat")

    await post_message(customer, offer, "", imageUrl=url)

    assert [(await client.get(url)).status_code for client in (provider, reviewer)] == [200, 404]
