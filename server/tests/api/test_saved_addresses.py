from tests.factories.locations import TEATRO_SOLIS
from tests.support.responses import get_body, get_error, get_items

PATH = "/me/saved-addresses"


async def post_address(client, **fields):
    return await client.post(PATH, json={**TEATRO_SOLIS, **fields})


async def fetch_values(client, field_name):
    return [address[field_name] for address in get_items(await client.get(PATH))]


async def test_list_starts_with_home_and_work(customer):
    for kind in ("other", "work", "home"):
        await post_address(customer, kind=kind)

    assert await fetch_values(customer, "kind") == ["home", "work", "other"]


async def test_new_home_replaces_the_previous_one(customer):
    for label in ("Old flat", "New flat"):
        await post_address(customer, kind="home", label=label)

    assert await fetch_values(customer, "label") == ["New flat"]


async def test_existing_id_updates_the_address(customer):
    address = get_body(await post_address(customer, name="Gym"))

    await post_address(customer, id=address["id"], name="Club")

    assert await fetch_values(customer, "name") == ["Club"]


async def test_another_users_address_cannot_be_overwritten(customer, provider):
    address = get_body(await post_address(customer))

    assert get_error(await post_address(provider, id=address["id"])) == (409, "id_conflict")


async def test_owner_deletes_an_address(customer):
    address = get_body(await post_address(customer))

    await customer.delete(f"{PATH}/{address['id']}")

    assert await fetch_values(customer, "id") == []


async def test_another_user_cannot_delete_an_address(customer, provider):
    address = get_body(await post_address(customer))

    await provider.delete(f"{PATH}/{address['id']}")

    assert await fetch_values(customer, "id") == [address["id"]]


async def test_address_21_is_refused(customer):
    for _ in range(20):
        get_body(await post_address(customer))

    assert get_error(await post_address(customer)) == (409, "too_many_saved_addresses")
