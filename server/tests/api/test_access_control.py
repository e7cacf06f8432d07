"""Access rules, applied to every operation of the OpenAPI document."""

import re
from uuid import uuid4

import pytest

from tests.factories.marketplace import (
    build_track_point,
    create_offer,
    create_request,
    format_time,
    post_acceptance,
    post_job_action,
    post_track_points,
)
from tests.factories.safety import post_message, post_safety_event
from tests.support.openapi import OPERATIONS, call_operation
from tests.support.responses import get_body, get_error, get_items

PUBLIC_OPERATIONS = {
    "GET /health",
    "GET /config",
    "GET /t/{token}",
    "GET /t/{token}/location",
    "POST /auth/code",
    "POST /auth/verify",
}
STAFF_OPERATIONS = [operation for operation in OPERATIONS if " /staff/" in operation]
JOB_OPERATIONS = [
    operation for operation in OPERATIONS if re.search(r" /(jobs|offers|threads)/\{", operation)
]
# A body that is valid for each of JOB_OPERATIONS, so that validation does not answer first.
JOB_BODY = {
    "id": str(uuid4()),
    "pin": "1234",
    "reason": "No reason",
    "stars": 1,
    "text": "Hello",
    "sentAt": format_time(),
    "category": "other",
    "description": "None",
}


@pytest.fixture
async def ride(customer):
    return await create_request(customer)


@pytest.fixture(params=["unrelated user", "provider with a lapsed offer"])
async def third_party(request, clients, ride):
    if request.param == "unrelated user":
        return await clients.create_customer()
    provider = await clients.create_provider()
    await create_offer(provider, ride)
    return provider


@pytest.fixture
async def job(customer, provider, ride, third_party):
    return get_body(await post_acceptance(customer, await create_offer(provider, ride)))


async def fetch_statuses(client, operations, path_parameters=None, **options):
    return {
        operation: (await call_operation(client, operation, path_parameters, **options)).status_code
        for operation in operations
    }


async def generate_job_events(customer, provider, job):
    get_body(await post_job_action(provider, job, "arrive"))
    get_body(await post_track_points(provider, build_track_point(distance_km=1)))
    get_body(await post_message(customer, job))


async def test_only_public_operations_answer_without_a_token(anonymous):
    statuses = await fetch_statuses(anonymous, OPERATIONS)

    assert {name for name, status in statuses.items() if status != 401} == PUBLIC_OPERATIONS


async def test_staff_operations_require_the_reviewer_role(provider):
    assert await fetch_statuses(provider, STAFF_OPERATIONS) == dict.fromkeys(STAFF_OPERATIONS, 403)


async def test_third_party_gets_404_from_every_job_operation(third_party, job):
    ids = {"job_id": job["id"], "offer_id": job["offerId"], "thread_id": job["threadId"]}

    statuses = await fetch_statuses(third_party, JOB_OPERATIONS, ids, json=JOB_BODY)

    assert statuses == dict.fromkeys(JOB_OPERATIONS, 404)


async def test_third_party_cannot_read_the_jobs_request(third_party, job):
    assert get_error(await third_party.get(f"/requests/{job['requestId']}")) == (404, "not_found")


async def test_third_party_cannot_log_a_safety_event(third_party, job):
    assert get_error(await post_safety_event(third_party, job)) == (404, "not_found")


@pytest.mark.usefixtures("job")
async def test_third_party_does_not_list_the_job(third_party):
    assert get_items(await third_party.get("/jobs")) == []


async def test_third_party_replays_no_job_event(customer, provider, third_party, job):
    await generate_job_events(customer, provider, job)

    event_types = {event["type"] for event in get_items(await third_party.get("/events"))}

    assert event_types <= {"provider.update", "offer.update"}


async def test_third_party_socket_gets_no_job_event(customer, provider, third_party, job, sockets):
    socket = await sockets.open_authenticated(third_party)
    await generate_job_events(customer, provider, job)

    # Notifications arrive in order, so a leaked event would precede this one.
    await create_request(third_party)
    await socket.receive_message("request.update")

    message_types = {message["type"] for message in socket.received_messages}
    assert message_types.isdisjoint({"job.status", "track.point", "chat.message"})


async def test_third_party_socket_cannot_move_the_jobs_marker(
    customer, provider, third_party, job, sockets
):
    customer_socket = await sockets.open_authenticated(customer)
    points = [{**build_track_point(distance_km=km), "jobId": job["id"]} for km in (9, 1)]

    for client, point in zip((third_party, provider), points, strict=True):
        socket = await sockets.open_authenticated(client)
        await socket.send_message({"type": "track.point", "data": point})

    assert (await customer_socket.receive_message("track.point"))["data"]["lat"] == points[1]["lat"]
