import pytest

from tests.factories.files import upload_image
from tests.support.responses import get_body, get_error


async def put_contacts(client, labels):
    items = [{"label": label, "phone": "+59899111222"} for label in labels]
    return await client.put("/me/emergency-contacts", json={"items": items})


@pytest.mark.parametrize(
    ("name", "expected"), [("  María José ", "María José"), ("Ana 099 123 456", "Ana •••")]
)
async def test_name_is_trimmed_and_masked(customer, name, expected):
    assert get_body(await customer.patch("/me", json={"name": name}))["name"] == expected


@pytest.mark.parametrize("name", ["   ", "x" * 81, "a\x00b"])
async def test_invalid_name_is_refused(customer, name):
    assert get_error(await customer.patch("/me", json={"name": name})) == (422, "invalid_input")


async def test_own_upload_becomes_the_photo(customer):
    url = await upload_image(customer, "profile")

    await customer.patch("/me", json={"photoUrl": url})

    assert get_body(await customer.get("/me"))["photoUrl"] == url


async def test_another_users_upload_cannot_be_attached(customer, provider):
    url = await upload_image(provider, "profile")

    response = await customer.patch("/me", json={"photoUrl": url})

    assert get_error(response) == (422, "invalid_attachment")


async def test_upload_with_another_purpose_cannot_be_attached(customer):
    url = await upload_image(customer, "document")

    response = await customer.patch("/me", json={"photoUrl": url})

    assert get_error(response) == (422, "invalid_attachment")


async def test_emergency_contacts_are_replaced_in_order(customer):
    await put_contacts(customer, ["Old"])

    account = get_body(await put_contacts(customer, ["Mum", "Dad", "Sister"]))

    assert [item["label"] for item in account["emergencyContacts"]] == ["Mum", "Dad", "Sister"]


async def test_fourth_emergency_contact_is_refused(customer):
    assert get_error(await put_contacts(customer, ["A", "B", "C", "D"])) == (422, "invalid_input")
