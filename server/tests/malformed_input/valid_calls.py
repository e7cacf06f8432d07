"""A call that succeeds, with the records that it needs, for each operation that takes input."""

from uuid import uuid4

from tests.factories.files import build_image, upload_image
from tests.factories.locations import ELLAURI_350, TEATRO_SOLIS
from tests.factories.marketplace import (
    RIDE,
    build_move,
    build_track_point,
    create_job,
    create_offer,
    create_request,
    format_time,
)
from tests.factories.safety import post_message, post_report
from tests.factories.verification import VEHICLE, build_date, submit_document
from tests.malformed_input.fields import Call
from tests.support.responses import get_body

NEW_ID = {"id": str(uuid4())}
REASON = {"reason": "No longer needed"}


async def build_account_calls(clients, sms):
    user, other_user = await clients.create_customer(), await clients.create_customer()
    get_body(await user.post("/auth/code", json={"phone": user.phone}))
    code = sms.get_latest_code(user.phone)
    photo_url = await upload_image(user, "profile")
    address = {**NEW_ID, **ELLAURI_350, "kind": "other", "name": "Gym"}
    get_body(await user.post("/me/saved-addresses", json=address))
    contact = {"label": "Rosa", "phone": other_user.phone}
    return {
        "POST /auth/code": Call(user, {"phone": other_user.phone}),
        "POST /auth/verify": Call(user, {"phone": user.phone, "code": code}),
        "PATCH /me": Call(user, {"name": "Ana", "photoUrl": photo_url}),
        "PUT /me/emergency-contacts": Call(user, {"items": [contact]}),
        "POST /me/saved-addresses": Call(user, address),
        "DELETE /me/saved-addresses/{address_id}": Call(user, path={"address_id": address["id"]}),
        "GET /me/blocked-users": Call(user),
        "POST /me/blocked-users": Call(user, {"userId": other_user.id}),
        "DELETE /me/blocked-users/{user_id}": Call(user, path={"user_id": other_user.id}),
        "POST /files": Call(user, form={"file": build_image(), "purpose": "profile"}),
        "GET /files/{file_id}": Call(user, path={"file_id": photo_url.removeprefix("/files/")}),
        "GET /addresses": Call(user, query={"query": "buenos aires 678", **TEATRO_SOLIS}),
        "GET /addresses/nearest": Call(user, query=TEATRO_SOLIS),
        "GET /events": Call(user),
    }


async def build_negotiation_calls(clients):
    customer, provider = await clients.create_customer(), await clients.create_provider()
    other_provider = await clients.create_provider()
    request = await create_request(customer)
    offer = await create_offer(provider, request)
    get_body(await post_message(provider, offer))
    ids = {"request_id": request["id"], "offer_id": offer["id"], "thread_id": offer["threadId"]}
    ride = {**RIDE, "stops": [ELLAURI_350]}
    return {
        "POST /quotes": Call(customer, ride),
        "POST /requests": Call(customer, {**NEW_ID, **ride}),
        "GET /requests": Call(customer),
        "GET /provider/requests": Call(provider),
        "GET /requests/{request_id}": Call(customer, path=ids),
        "PATCH /requests/{request_id}": Call(customer, {"offeredPrice": 26000}, ids),
        "POST /requests/{request_id}/cancel": Call(customer, path=ids),
        "GET /requests/{request_id}/offers": Call(customer, path=ids),
        "POST /requests/{request_id}/offers": Call(other_provider, {**NEW_ID, "price": 26000}, ids),
        "GET /offers/{offer_id}/provider": Call(customer, path=ids),
        "POST /offers/{offer_id}/accept": Call(customer, path=ids),
        "POST /offers/{offer_id}/reject": Call(customer, path=ids),
        "POST /offers/{offer_id}/withdraw": Call(provider, path=ids),
        "GET /threads/{thread_id}": Call(customer, path=ids),
        "POST /threads/{thread_id}/read": Call(customer, {"sentAt": format_time()}, ids),
        "GET /threads/{thread_id}/messages": Call(customer, path=ids),
        "POST /threads/{thread_id}/messages": Call(customer, {**NEW_ID, "text": "Hello"}, ids),
    }


async def build_job_calls(clients):
    customer, provider, job = await _create_parties_and_job(clients, status="arrived")
    ids = {"job_id": job["id"], "token": job["shareToken"]}
    point = build_track_point(distance_km=1, hours=1)
    report = {**NEW_ID, "category": "other", "description": "Late"}
    return {
        "GET /jobs": Call(customer),
        "GET /jobs/{job_id}": Call(customer, path=ids),
        "GET /t/{token}": Call(customer, path=ids),
        "GET /t/{token}/location": Call(customer, path=ids),
        "POST /track-points": Call(provider, {"points": [point]}),
        "POST /safety-events": Call(
            customer, {**NEW_ID, "jobId": job["id"], "kind": "share", **point}
        ),
        "POST /jobs/{job_id}/start": Call(provider, {"pin": job["pin"]}, ids),
        "POST /jobs/{job_id}/cancel": Call(customer, REASON, ids),
        "POST /jobs/{job_id}/regenerate-pin": Call(customer, path=ids),
        "POST /jobs/{job_id}/reports": Call(customer, report, ids),
        "POST /jobs/{job_id}/activate": await _build_action_call(clients, **build_move(hours=1)),
        "POST /jobs/{job_id}/arrive": await _build_action_call(clients),
        "POST /jobs/{job_id}/pick-up": await _build_action_call(
            clients, status="started", service="delivery"
        ),
        "POST /jobs/{job_id}/complete": await _build_action_call(
            clients, {"outcome": "ended_early", **REASON}, status="started"
        ),
        "POST /jobs/{job_id}/ratings": await _build_action_call(
            clients, {"stars": 5}, status="completed"
        ),
    }


async def build_provider_calls(clients, sms):
    provider = await clients.create_provider()
    number = {"phone": "+59899123456"}
    get_body(await provider.post("/provider/messaging-number/code", json=number))
    code = sms.get_latest_code(number["phone"])
    vehicle = {**VEHICLE, "photoUrl": await upload_image(provider, "vehicle")}
    document = {
        "type": "insurance",
        "fileUrl": await upload_image(provider, "document"),
        "expiresAt": str(build_date(days=400)),
    }
    return {
        "PUT /provider": Call(provider, {"services": ["ride"], "radiusKm": 5}),
        "PUT /provider/availability": Call(provider, {"online": True, **TEATRO_SOLIS}),
        "PUT /provider/vehicle": Call(provider, vehicle),
        "POST /provider/documents": Call(provider, document),
        "POST /provider/messaging-number/code": Call(provider, {"phone": "+59899654321"}),
        "POST /provider/messaging-number/verify": Call(provider, {**number, "code": code}),
    }


async def build_staff_calls(clients):
    reviewer = await clients.create_reviewer()
    customer, provider, job = await _create_parties_and_job(clients, status="started")
    suspended = await clients.create_provider()
    get_body(await reviewer.post(f"/staff/providers/{suspended.id}/suspend", json=REASON))
    ids = {
        "job_id": job["id"],
        "provider_id": provider.id,
        "document_id": (await submit_document(provider, "insurance"))["id"],
        "report_id": get_body(await post_report(customer, job))["id"],
    }
    return {
        "GET /staff/documents": Call(reviewer),
        "POST /staff/documents/{document_id}/approve": Call(reviewer, path=ids),
        "POST /staff/documents/{document_id}/reject": Call(reviewer, REASON, ids),
        "GET /staff/providers": Call(reviewer),
        "GET /staff/providers/{provider_id}": Call(reviewer, path=ids),
        "POST /staff/providers/{provider_id}/suspend": Call(reviewer, REASON, ids),
        "POST /staff/providers/{provider_id}/reinstate": Call(
            reviewer, REASON, {"provider_id": suspended.id}
        ),
        "GET /staff/safety-events": Call(reviewer),
        "GET /staff/reports": Call(reviewer),
        "POST /staff/reports/{report_id}/resolve": Call(reviewer, {"note": "Returned"}, ids),
        "GET /staff/jobs": Call(reviewer),
        "GET /staff/jobs/{job_id}": Call(reviewer, path=ids),
        "GET /staff/jobs/{job_id}/messages": Call(reviewer, path=ids),
        "POST /staff/jobs/{job_id}/close": Call(reviewer, REASON, ids),
    }


async def _create_parties_and_job(clients, **options):
    customer, provider = await clients.create_customer(), await clients.create_provider()
    return customer, provider, await create_job(customer, provider, **options)


async def _build_action_call(clients, body=None, **job_options):
    _, provider, job = await _create_parties_and_job(clients, **job_options)
    return Call(provider, body, {"job_id": job["id"]})
