import pytest

from tests.factories.marketplace import create_job, fetch_job
from tests.factories.verification import fetch_provider, put_vehicle
from tests.support.responses import get_error


async def test_first_vehicle_completes_verification(clients):
    provider = await clients.create_offline_provider(has_vehicle=False)

    await put_vehicle(provider)

    assert (await fetch_provider(provider))["status"] == "verified"


async def test_edit_with_the_same_plate_keeps_verification(clients):
    provider = await clients.create_provider(vehicle={"plate": "SBA 1234"})

    await put_vehicle(provider, plate="sba-1234", colour="Green")

    profile = await fetch_provider(provider)
    assert (profile["status"], profile["vehicle"]["colour"]) == ("verified", "Green")


async def test_replacement_needs_a_new_inspection_and_insurance(provider):
    await put_vehicle(provider)

    checklist = (await fetch_provider(provider))["checklist"]

    assert [item["type"] for item in checklist if not item["current"]] == [
        "inspection",
        "insurance",
    ]


async def test_replacement_is_refused_during_a_job(customer, provider):
    await create_job(customer, provider)

    assert get_error(await put_vehicle(provider)) == (409, "open_jobs_exist")


async def test_past_job_keeps_its_vehicle(customer, provider):
    job = await create_job(customer, provider, status="completed")

    await put_vehicle(provider)

    assert (await fetch_job(customer, job))["vehicle"] == job["vehicle"]


@pytest.mark.parametrize("fields", [{"plate": " - "}, {"capacityKg": 0}, {"make": ""}])
async def test_invalid_vehicle_is_refused(provider, fields):
    assert get_error(await put_vehicle(provider, **fields)) == (422, "invalid_input")
