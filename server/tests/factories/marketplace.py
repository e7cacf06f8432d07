"""Requests, offers and jobs, made through the API. `post_*` returns the raw response."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from tests.factories.files import upload_image
from tests.factories.locations import ELLAURI_350, TEATRO_SOLIS, build_coordinates
from tests.support.responses import get_body, get_items

RIDE = {"service": "ride", "pickup": TEATRO_SOLIS, "dropoff": ELLAURI_350, "offeredPrice": 25000}
PARCEL = {"service": "parcel", "weightKg": 2, "sizeClass": "small", "recipientName": "Rosa"}
FREIGHT = {"service": "freight", "weightKg": 150, "sizeClass": "large", "offeredPrice": 70000}


def format_time(**offset):
    """Return the current time plus `timedelta(**offset)` in ISO 8601."""
    return (datetime.now(UTC) + timedelta(**offset)).isoformat()


def build_move(**offset):
    return {**FREIGHT, "scheduledAt": format_time(**offset)}


def build_track_point(*, distance_km, **offset):
    return {**build_coordinates(distance_km=distance_km), "at": format_time(**offset)}


async def post_request(customer, **fields):
    return await customer.post("/requests", json={"id": str(uuid4()), **RIDE, **fields})


async def create_request(customer, **fields):
    return get_body(await post_request(customer, **fields))


async def post_offer(provider, request, **fields):
    body = {"id": str(uuid4()), "price": request["offeredPrice"], **fields}
    return await provider.post(f"/requests/{request['id']}/offers", json=body)


async def create_offer(provider, request, **fields):
    return get_body(await post_offer(provider, request, **fields))


async def post_acceptance(customer, offer):
    return await customer.post(f"/offers/{offer['id']}/accept")


async def post_job_action(client, job, action, **body):
    return await client.post(f"/jobs/{job['id']}/{action}", json=body)


async def post_track_points(client, *points):
    return await client.post("/track-points", json={"points": points})


async def create_job(customer, provider, *, status="assigned", **request_fields):
    """Return the customer's view of a new job, with its PIN, after advancing it to `status`."""
    offer = await create_offer(provider, await create_request(customer, **request_fields))
    job = get_body(await post_acceptance(customer, offer))
    while job["status"] != status:
        await _advance_job(provider, job)
        job = {**await fetch_job(customer, job), "pin": job["pin"]}
    return job


async def _advance_job(provider, job):
    service = job["request"]["service"]
    if job["status"] == "assigned":
        response = await post_job_action(provider, job, "arrive")
    elif job["status"] == "arrived":
        response = await post_job_action(provider, job, "start", pin=job["pin"])
    elif job["status"] == "started" and service != "ride":
        response = await post_job_action(provider, job, "pick-up")
    else:
        proof_url = await upload_image(provider, "proof") if service == "parcel" else None
        response = await post_job_action(provider, job, "complete", proofPhotoUrl=proof_url)
    get_body(response)


async def fetch_job(client, job):
    return get_body(await client.get(f"/jobs/{job['id']}"))


async def fetch_request(client, request):
    return get_body(await client.get(f"/requests/{request['id']}"))


async def fetch_offer_status(client, offer):
    offers = get_items(await client.get(f"/requests/{offer['requestId']}/offers"))
    return next(item["status"] for item in offers if item["id"] == offer["id"])


async def fetch_nearby_ids(provider):
    return [request["id"] for request in get_items(await provider.get("/provider/requests"))]


async def fetch_events(client, event_type):
    """Return the `data` of the client's stored events of `event_type`."""
    events = get_items(await client.get("/events"))
    return [event["data"] for event in events if event["type"] == event_type]
