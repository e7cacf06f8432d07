from uuid import UUID

import pytest

from tests.factories.files import upload_image
from tests.factories.locations import ELLAURI_350
from tests.factories.marketplace import (
    PARCEL,
    create_job,
    create_offer,
    create_request,
    fetch_job,
    fetch_offer_status,
    fetch_request,
    post_job_action,
)
from tests.factories.safety import post_message, post_report
from tests.support.database import dump_database
from tests.support.responses import get_body, get_error, get_items


def list_stored_urls(context, urls):
    storage = context.gateways.file_storage
    return [url for url in urls if storage.get_path(UUID(url.split("/")[-1])).exists()]


@pytest.mark.parametrize("party_index", [0, 1], ids=["customer", "provider"])
async def test_deletion_is_refused_while_a_job_is_open(customer, provider, party_index):
    await create_job(customer, provider)

    response = await (customer, provider)[party_index].delete("/me")

    assert get_error(response) == (409, "open_jobs_exist")


async def test_refused_deletion_keeps_open_requests(customer, provider):
    await create_job(customer, provider)
    request = await create_request(customer)

    await customer.delete("/me")

    assert (await fetch_request(customer, request))["status"] == "open"


@pytest.mark.parametrize("party_index", [0, 1], ids=["customer", "provider"])
async def test_deletion_lapses_pending_offers(customer, provider, party_index):
    parties = [customer, provider]
    offer = await create_offer(provider, await create_request(customer))

    await parties.pop(party_index).delete("/me")

    assert await fetch_offer_status(parties[0], offer) == "lapsed"


async def test_deletion_revokes_the_token(customer):
    await customer.delete("/me")

    assert get_error(await customer.get("/me")) == (401, "unauthenticated")


async def test_deletion_closes_sockets(customer, sockets):
    socket = await sockets.open_authenticated(customer)

    await customer.delete("/me")

    assert await socket.wait_for_close_code() == 4401


async def test_no_table_keeps_a_deleted_customers_details(clients, provider, context):
    customer = await clients.create_customer(name="Zulema Quiroga")
    contact = {"label": "Mother", "phone": "+59899777888"}
    await customer.put("/me/emergency-contacts", json={"items": [contact]})
    await customer.post("/me/saved-addresses", json=ELLAURI_350)
    await customer.post("/auth/code", json={"phone": customer.phone})
    job = await create_job(customer, provider, status="completed", notes="Green door", **PARCEL)
    await post_job_action(provider, job, "ratings", stars=5, comment="Thanks, Zulema")

    await customer.delete("/me")

    dump = await dump_database(context)
    details = [customer.phone, "Zulema", "Green door", "Rosa", *contact.values()]
    assert [value for value in [*details, *map(str, ELLAURI_350.values())] if value in dump] == []


async def test_no_table_keeps_a_deleted_providers_details(customer, clients, context):
    provider = await clients.create_provider(name="Wilson Quiroga", vehicle={"plate": "SZZ 4321"})
    await create_job(customer, provider, status="completed")

    await provider.delete("/me")

    dump = await dump_database(context)
    assert [value for value in (provider.phone, "Wilson", "SZZ", "Onix") if value in dump] == []


async def test_deleted_providers_files_are_removed_from_disk(provider, context):
    profile = get_body(await provider.get("/provider"))
    urls = [
        get_body(await provider.get("/me"))["photoUrl"],
        profile["vehicle"]["photoUrl"],
        profile["checklist"][0]["current"]["fileUrl"],
        await upload_image(provider, "chat"),
    ]

    await provider.delete("/me")

    assert list_stored_urls(context, urls) == []


async def test_deleted_customers_job_photos_are_removed_from_disk(customer, provider, context):
    photo_url = await upload_image(customer, "shipment")
    job = await create_job(customer, provider, status="completed", photoUrl=photo_url, **PARCEL)

    await customer.delete("/me")

    assert list_stored_urls(context, [photo_url, job["proofPhotoUrl"]]) == []


async def test_customer_keeps_the_job_of_a_deleted_provider(customer, provider):
    job = await create_job(customer, provider, status="completed")

    await provider.delete("/me")

    job = await fetch_job(customer, job)
    assert (job["status"], job["provider"]["name"], job["vehicle"]) == ("completed", None, None)


async def test_customer_keeps_the_proof_of_a_deleted_provider(customer, provider):
    job = await create_job(customer, provider, status="completed", **PARCEL)

    await provider.delete("/me")

    assert (await customer.get(job["proofPhotoUrl"])).status_code == 200


async def test_job_of_a_deleted_user_can_be_reported_with_its_chat(customer, provider, reviewer):
    job = await create_job(customer, provider, status="completed")
    await post_message(customer, job, "An insult")
    await customer.delete("/me")

    await post_report(provider, job)

    messages = get_items(await reviewer.get(f"/staff/jobs/{job['id']}/messages"))
    assert [message["text"] for message in messages] == ["An insult"]
