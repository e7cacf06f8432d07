import pytest

from tests.factories.files import upload_image
from tests.factories.marketplace import (
    FREIGHT,
    PARCEL,
    create_job,
    create_request,
    fetch_job,
    fetch_nearby_ids,
    fetch_request,
    post_job_action,
)
from tests.support.responses import get_body, get_error


@pytest.mark.parametrize(("capacity_kg", "expected_count"), [(149, 0), (150, 1)])
async def test_provider_sees_only_what_the_vehicle_carries(
    customer, clients, capacity_kg, expected_count
):
    provider = await clients.create_provider(vehicle={"capacity_kg": capacity_kg})

    await create_request(customer, **FREIGHT | {"weightKg": 150})

    assert len(await fetch_nearby_ids(provider)) == expected_count


async def test_recipient_is_hidden_before_acceptance(customer, provider):
    request = await create_request(customer, **PARCEL)

    assert (await fetch_request(provider, request))["recipientName"] is None


async def test_recipient_is_shown_after_acceptance(customer, provider):
    job = await create_job(customer, provider, **PARCEL)

    assert (await fetch_job(provider, job))["request"]["recipientName"] == PARCEL["recipientName"]


async def test_provider_does_not_get_the_recipient_link(customer, provider):
    job = await create_job(customer, provider, **PARCEL)

    assert (await fetch_job(provider, job))["recipientToken"] is None


async def test_shipment_photo_is_readable_only_within_the_radius(customer, provider, clients):
    distant_provider = await clients.create_provider(distance_km=20)
    url = await upload_image(customer, "shipment")

    await create_request(customer, **PARCEL, photoUrl=url)

    responses = [await client.get(url) for client in (provider, distant_provider)]
    assert [response.status_code for response in responses] == [200, 404]


async def test_shipment_photo_stays_readable_for_the_chosen_provider(customer, provider, clients):
    other_provider = await clients.create_provider()
    url = await upload_image(customer, "shipment")

    await create_job(customer, provider, **PARCEL, photoUrl=url)

    responses = [await client.get(url) for client in (provider, other_provider)]
    assert [response.status_code for response in responses] == [200, 404]


@pytest.mark.parametrize("fields", [{"service": "delivery"}, PARCEL, FREIGHT])
async def test_timeline_lists_every_status_of_a_shipment(customer, provider, fields):
    job = await create_job(customer, provider, status="completed", **fields)

    statuses = [entry["status"] for entry in job["timeline"]]

    assert statuses == ["assigned", "arrived", "started", "picked_up", "completed"]


async def test_parcel_cannot_be_delivered_without_proof(customer, provider):
    job = await create_job(customer, provider, status="picked_up", **PARCEL)

    assert get_error(await post_job_action(provider, job, "complete")) == (
        422,
        "proof_photo_required",
    )


async def test_proof_photo_is_readable_by_the_customer_only(customer, provider, clients, reviewer):
    job = await create_job(customer, provider, status="completed", **PARCEL)
    readers = (customer, await clients.create_customer(), reviewer)

    responses = [await client.get(job["proofPhotoUrl"]) for client in readers]

    assert [response.status_code for response in responses] == [200, 404, 404]


async def test_provider_marks_a_parcel_undeliverable_without_proof(customer, provider):
    job = await create_job(customer, provider, status="picked_up", **PARCEL)

    await post_job_action(provider, job, "complete", outcome="undeliverable", reason="Nobody home")

    job = await fetch_job(customer, job)
    assert (job["outcome"], job["outcomeReason"]) == ("undeliverable", "Nobody home")


@pytest.mark.parametrize(
    ("outcome", "expected_status"), [("ended_early", 200), ("undeliverable", 409), (None, 409)]
)
async def test_customer_can_only_end_early(customer, provider, outcome, expected_status):
    job = await create_job(customer, provider, status="picked_up", service="delivery")

    response = await post_job_action(customer, job, "complete", outcome=outcome, reason="Mistake")

    assert response.status_code == expected_status


async def test_outcome_requires_a_reason(customer, provider):
    job = await create_job(customer, provider, status="started")

    response = await post_job_action(provider, job, "complete", outcome="ended_early")

    assert get_error(response) == (422, "invalid_input")


async def test_failed_job_does_not_count_as_a_trip(customer, provider):
    job = await create_job(customer, provider, status="started")

    response = await post_job_action(
        provider, job, "complete", outcome="ended_early", reason="Tyre"
    )

    assert get_body(response)["provider"]["tripCount"] == 0
