import pytest

from tests.factories.marketplace import PARCEL, create_job, create_request, fetch_nearby_ids
from tests.factories.verification import (
    build_date,
    fetch_checklist_item,
    fetch_provider,
    post_approval,
    post_document,
    post_rejection,
    set_expiry_date,
    submit_document,
)
from tests.support.responses import get_error, get_items
from trato.domain.eligibility import BASE_DOCUMENT_TYPES


async def test_first_document_makes_the_provider_pending(applicant):
    await submit_document(applicant, "id_front")

    assert (await fetch_provider(applicant))["status"] == "pending"


@pytest.mark.parametrize(
    ("document_type", "expires_at", "expected_code"),
    [
        ("insurance", None, "invalid_input"),
        ("insurance", str(build_date(days=-1)), "document_expired"),
        ("messaging_number", None, "invalid_input"),
    ],
)
async def test_invalid_document_is_refused(applicant, document_type, expires_at, expected_code):
    response = await post_document(applicant, document_type, expiresAt=expires_at)

    assert get_error(response) == (422, expected_code)


async def test_repeated_submission_returns_the_same_document(applicant):
    document = await submit_document(applicant, "id_front")

    assert await submit_document(applicant, "id_front", fileUrl=document["fileUrl"]) == document


async def test_new_submission_replaces_the_pending_one(applicant, reviewer):
    await submit_document(applicant, "id_front")

    document = await submit_document(applicant, "id_front")

    queue = get_items(await reviewer.get("/staff/documents"))
    assert [item["id"] for item in queue] == [document["id"]]


async def test_pending_renewal_leaves_the_provider_verified(provider):
    await submit_document(provider, "insurance")

    assert (await fetch_provider(provider))["status"] == "verified"


async def test_rejected_renewal_leaves_the_old_document_in_force(provider, reviewer):
    await post_rejection(reviewer, await submit_document(provider, "insurance"))

    item = await fetch_checklist_item(provider, "insurance")

    assert (item["current"]["status"], item["submission"]["status"]) == ("approved", "rejected")


async def test_approved_renewal_replaces_an_overdue_document(provider, reviewer, context):
    await set_expiry_date(context, "insurance", days=-1)

    await post_approval(reviewer, await submit_document(provider, "insurance"))

    item = await fetch_checklist_item(provider, "insurance")
    assert (item["current"]["status"], item["submission"]) == ("approved", None)


@pytest.mark.parametrize(("days", "expected"), [(15, False), (14, True), (0, True), (-1, False)])
async def test_checklist_warns_14_days_before_expiry(provider, context, days, expected):
    await set_expiry_date(context, "insurance", days=days)

    assert (await fetch_checklist_item(provider, "insurance"))["expiresSoon"] is expected


async def test_courier_without_a_licence_gets_parcels_and_no_rides(customer, clients):
    courier = await clients.create_provider(document_types=BASE_DOCUMENT_TYPES)

    await create_request(customer)
    parcel = await create_request(customer, **PARCEL)

    assert await fetch_nearby_ids(courier) == [parcel["id"]]


async def test_only_owner_and_reviewers_read_a_document_file(
    applicant, reviewer, customer, provider
):
    url = (await submit_document(applicant, "id_front"))["fileUrl"]

    responses = [await client.get(url) for client in (applicant, reviewer, customer, provider)]

    assert [response.status_code for response in responses] == [200, 200, 404, 404]


async def test_document_file_is_not_cacheable(applicant):
    url = (await submit_document(applicant, "id_front"))["fileUrl"]

    assert (await applicant.get(url)).headers["Cache-Control"] == "no-store"


async def test_name_change_requires_a_new_face_review(provider, reviewer):
    await provider.patch("/me", json={"name": "Another Name"})

    queue = get_items(await reviewer.get("/staff/documents"))
    assert [document["type"] for document in queue] == ["face"]
    assert (await fetch_provider(provider))["status"] == "pending"


async def test_saving_the_same_name_keeps_the_provider_verified(clients):
    provider = await clients.create_provider(name="Carlos")

    await provider.patch("/me", json={"name": "Carlos"})

    assert (await fetch_provider(provider))["status"] == "verified"


async def test_name_change_is_refused_during_a_job(customer, provider):
    await create_job(customer, provider)

    response = await provider.patch("/me", json={"name": "Another Name"})

    assert get_error(response) == (409, "open_jobs_exist")
