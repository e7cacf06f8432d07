import pytest

from tests.factories.addresses import (
    build_address,
    build_named_point,
    import_features,
    search_labels,
)
from tests.factories.locations import ELLAURI_350, build_coordinates
from tests.factories.marketplace import create_request
from tests.support.responses import get_body, get_error, get_items


async def create_past_requests(customer, *, labels):
    for label in labels:
        request = await create_request(customer, dropoff={**ELLAURI_350, "label": label})
        get_body(await customer.post(f"/requests/{request['id']}/cancel"))


async def fetch_recent_labels(customer):
    return [item["label"] for item in get_items(await customer.get("/addresses/recent"))]


@pytest.mark.parametrize(
    "path", ["/addresses?query=yi", "/addresses/nearest?lat=0&lng=0", "/addresses/recent"]
)
async def test_routes_require_sign_in(anonymous, path):
    assert get_error(await anonymous.get(path)) == (401, "unauthenticated")


async def test_search_returns_a_page_of_locations(context, customer):
    await import_features(context, build_address("Yaguarón", 1407))

    response = await customer.get("/addresses", params={"query": "yaguaron 1407"})

    expected_item = {**build_coordinates(distance_km=0), "label": "Yaguarón 1407"}
    assert get_body(response) == {"items": [expected_item], "nextCursor": None}


@pytest.mark.parametrize(
    ("distance_km", "expected"),
    [(0, ["Luis Lamas 10", "Andrés Lamas 10"]), (5, ["Andrés Lamas 10", "Luis Lamas 10"])],
)
async def test_search_ranks_the_nearer_match_first(context, customer, distance_km, expected):
    await import_features(
        context, build_address("Luis Lamas", 10), build_address("Andrés Lamas", 10, distance_km=5)
    )
    origin = build_coordinates(distance_km=distance_km)

    assert await search_labels(customer, "lamas 10", **origin) == expected


@pytest.mark.parametrize(("number", "expected"), [(1, 100), (140, 100), (160, 200), (900, 200)])
async def test_search_gives_the_closest_number(context, customer, number, expected):
    await import_features(context, build_address("Rocha", 100), build_address("Rocha", 200))

    assert await search_labels(customer, f"rocha {number}") == [f"Rocha {expected}"]


async def test_street_without_a_number_is_at_its_median_address(context, customer):
    addresses = [build_address("Rocha", number, distance_km=number) for number in (1, 3, 2)]
    await import_features(context, *addresses)

    response = await customer.get("/addresses", params={"query": "rocha"})

    assert get_items(response) == [{**build_coordinates(distance_km=2), "label": "Rocha"}]


async def test_repeated_rows_give_one_result(context, customer):
    address = build_address("Rocha", 100)
    await import_features(context, address, address, build_address("ROCHA", 100, city=""))

    assert await search_labels(customer, "rocha 100") == ["Rocha 100"]


async def test_city_selects_between_streets_of_one_name(context, customer):
    await import_features(
        context, build_address("Rocha", "10,12"), build_address("Rocha", 10, city="Pando")
    )

    assert await search_labels(customer, "rocha 10 pando") == ["Rocha 10, Pando", "Rocha 10"]


async def test_branches_without_address_tags_show_their_nearest_address(context, customer):
    await import_features(
        context,
        build_address("Rocha", 10),
        build_named_point("Disco"),
        build_address("Ejido", 20, distance_km=2),
        build_named_point("Disco", distance_km=2),
    )

    assert await search_labels(customer, "disco") == ["Disco, Rocha 10", "Disco, Ejido 20"]


@pytest.mark.parametrize("query", ["2550 dana st", "2550 Dana Street #4B, Berkeley, CA 94704"])
async def test_label_follows_the_country(context, customer, query):
    await import_features(context, build_address("DANA ST", 2550, city="BERKELEY"), country="US")

    assert await search_labels(customer, query) == ["2550 Dana St"]


@pytest.mark.parametrize("query", ["", " ", "%", "🚕", "xyzzy", "9" * 200, "y " * 99, "'; --"])
async def test_search_without_a_match_is_empty(context, customer, query):
    await import_features(context, build_address("Rocha", 100))

    assert await search_labels(customer, query) == []


@pytest.mark.parametrize(
    "path",
    [
        "/addresses",
        "/addresses?query=%00",
        f"/addresses?query={'a' * 201}",
        "/addresses?query=yi&lat=-34.9",
        "/addresses?query=yi&lat=nan&lng=0",
        "/addresses/nearest?lat=91&lng=0",
    ],
)
async def test_invalid_parameters_return_422(customer, path):
    assert get_error(await customer.get(path)) == (422, "invalid_input")


async def test_nearest_returns_the_closest_address(context, customer):
    await import_features(
        context, build_address("Rocha", 10), build_address("Rocha", 20, distance_km=0.1)
    )

    response = await customer.get("/addresses/nearest", params=build_coordinates(distance_km=0.06))

    assert get_body(response) == {**build_coordinates(distance_km=0.1), "label": "Rocha 20"}


@pytest.mark.parametrize("point", [build_coordinates(distance_km=0.31), {"lat": 90, "lng": 180}])
async def test_nearest_returns_404_beyond_300_metres(context, customer, point):
    await import_features(context, build_address("Rocha", 10))

    assert get_error(await customer.get("/addresses/nearest", params=point)) == (404, "not_found")


async def test_recent_lists_distinct_dropoffs_newest_first(customer):
    await create_past_requests(customer, labels=["Rocha", "Ejido", "Rocha", "Yi"])

    assert await fetch_recent_labels(customer) == ["Yi", "Rocha", "Ejido"]


async def test_recent_lists_at_most_five_dropoffs(customer):
    await create_past_requests(customer, labels=["A", "B", "C", "D", "E", "F"])

    assert await fetch_recent_labels(customer) == ["F", "E", "D", "C", "B"]


async def test_recent_omits_the_dropoffs_of_other_customers(clients, customer):
    await create_request(await clients.create_customer())

    assert await fetch_recent_labels(customer) == []
