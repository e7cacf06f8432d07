"""Small address files, and indexes that are imported from them."""

import json
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.factories.locations import build_coordinates
from tests.support.responses import get_items
from trato.services.address_import import replace_address_index


def build_feature(properties, *, distance_km=0):
    position = build_coordinates(distance_km=distance_km)
    geometry = {"type": "Point", "coordinates": [position["lng"], position["lat"]]}
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def build_address(street, number, *, city="Montevideo", distance_km=0):
    properties = {"street": street, "number": number, "city": city}
    return build_feature(properties, distance_km=distance_km)


def build_named_point(name, *, distance_km=0, **tags):
    return build_feature({"name": name, **tags}, distance_km=distance_km)


def write_features(path, *features):
    path.write_text("\n".join(map(json.dumps, features)))
    return path


async def import_features(context, *features, country="UY"):
    with TemporaryDirectory() as directory:
        path = write_features(Path(directory) / "addresses.geojson", *features)
        async with context.transactions.open_session() as session:
            await replace_address_index(session, paths=[path], country=country)


async def search_labels(client, query, **parameters):
    response = await client.get("/addresses", params={"query": query, **parameters})
    return [item["label"] for item in get_items(response)]
