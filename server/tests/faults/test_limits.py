"""Input far past a limit is refused in bounded memory, and stores nothing."""

import asyncio
import json
import re
import tracemalloc
from collections import Counter
from uuid import uuid4

import pytest

from tests.factories.files import build_image, post_file
from tests.factories.marketplace import FREIGHT, RIDE, build_move, create_job
from tests.factories.safety import post_message
from tests.support.database import dump_database
from tests.support.openapi import call_operation
from tests.support.responses import get_error_details

KB = 1024
MB = 1024 * KB
MAX_ALLOCATED_BYTES = 10 * MB
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
# Each of these nearly fills the 256 KB of a JSON body.
LONG_TEXT = "1 " * 120_000
LONG_LIST = [0] * 80_000


async def stream_body(prefix=b""):
    """Yield 100 MB without a Content-Length."""
    yield prefix
    for _ in range(1600):
        yield bytes(64 * KB)


def build_json_options(**body):
    return {"content": json.dumps(body), "headers": {"Content-Type": "application/json"}}


def build_request_options(**fields):
    return build_json_options(**{"id": str(uuid4()), **RIDE, **fields})


# The operation, a builder of its httpx options, and the limit that the error must name.
OVERSIZED_INPUTS = {
    "JSON body": ("POST /requests", lambda: {"content": stream_body()}, 256 * KB),
    "upload": (
        "POST /files",
        lambda: {
            "content": stream_body(FILE_PART_HEADER),
            "headers": {"Content-Type": "multipart/form-data; boundary=b"},
        },
        15 * MB,
    ),
    "name": ("PATCH /me", lambda: build_json_options(name=LONG_TEXT), 80),
    "notes": ("POST /requests", lambda: build_request_options(notes=LONG_TEXT), 500),
    "stops": ("POST /requests", lambda: build_request_options(stops=[RIDE["pickup"]] * 3000), 2),
    "chat text": (
        "POST /threads/{thread_id}/messages",
        lambda: build_json_options(id=str(uuid4()), text=LONG_TEXT),
        2000,
    ),
    "route": (
        "POST /requests",
        lambda: build_request_options(dropoff={"lat": 0, "lng": 0, "label": "Null Island"}),
        1000,
    ),
    "weight": (
        "POST /requests",
        lambda: build_request_options(**FREIGHT | {"weightKg": 1e9}),
        30000,
    ),
    "schedule": ("POST /requests", lambda: build_request_options(**build_move(days=999)), 30),
    "track points": ("POST /track-points", lambda: build_json_options(points=LONG_LIST), 500),
    "contacts": ("PUT /me/emergency-contacts", lambda: build_json_options(items=LONG_LIST), 3),
    "page size": ("GET /jobs", lambda: {"params": {"limit": 10**9}}, 100),
}
for_each_oversized_input = pytest.mark.parametrize(
    ("operation", "build_options", "limit"), OVERSIZED_INPUTS.values(), ids=OVERSIZED_INPUTS
)


async def measure_peak_allocation(awaitable):
    tracemalloc.start()
    try:
        await awaitable
        return tracemalloc.get_traced_memory()[1]
    finally:
        tracemalloc.stop()


@for_each_oversized_input
async def test_refusal_names_the_limit(customer, operation, build_options, limit):
    response = await call_operation(customer, operation, **build_options())

    assert re.search(rf" {limit}\b", response.json()["error"]["message"])


@for_each_oversized_input
async def test_refusal_stores_nothing(customer, context, operation, build_options, limit):
    expected = await dump_database(context)

    await call_operation(customer, operation, **build_options())

    assert await dump_database(context) == expected


@for_each_oversized_input
async def test_refusal_uses_bounded_memory(customer, operation, build_options, limit):
    # The first call of a route also builds its validators.
    await call_operation(customer, operation)
    call = call_operation(customer, operation, **build_options())

    assert await measure_peak_allocation(call) < MAX_ALLOCATED_BYTES


@pytest.mark.parametrize(
    ("operation", "field"),
    [("POST /quotes", "stops"), ("POST /requests", "stops"), ("PUT /provider", "services")],
)
async def test_list_of_invalid_items_uses_bounded_memory(customer, operation, field):
    call = call_operation(customer, operation, **build_json_options(**{field: LONG_LIST}))

    assert await measure_peak_allocation(call) < MAX_ALLOCATED_BYTES


async def test_pixel_limit_applies_before_any_pixel_is_decoded(customer):
    header = build_image(size=(8000, 7501), image_format="PNG", mode="1")[:100]

    assert get_error_details(await post_file(customer, header)) == {"maxPixels": 60_000_000}


async def test_socket_message_limit_covers_a_fragmented_message(sockets):
    socket = await sockets.open_anonymous()

    await socket.connection.send(["x" * 10 * KB] * 2)

    assert await socket.wait_for_close_code() == 1009


async def test_rate_limit_holds_for_concurrent_calls(customer, provider):
    job = await create_job(customer, provider)

    responses = await asyncio.gather(*(post_message(customer, job) for _ in range(70)))

    assert Counter(response.status_code for response in responses) == {201: 60, 429: 10}
