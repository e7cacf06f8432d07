"""Search over the bundled Montevideo index, which has its own database and is imported once."""

import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from dev.addresses import import_bundled_addresses
from dev.database import create_temporary_database, migrate_database
from trato.database import create_database_engine
from trato.domain.distance import calculate_haversine_km
from trato.schemas.locations import Coordinates
from trato.services.address_search import search_addresses
from trato.settings import CoreSettings


@pytest.fixture(scope="module")
async def session(settings):
    with create_temporary_database(settings.database_url) as database_url:
        migrate_database(database_url)
        index_settings = CoreSettings(database_url=database_url)
        await import_bundled_addresses(index_settings)
        engine = create_database_engine(index_settings)
        async with AsyncSession(engine) as session:
            yield session
        await engine.dispose()


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        # Case, accents, word order and punctuation
        ("yaguaron 1407", "Yaguarón 1407"),
        ("  YAGUARÓN,1407. ", "Yaguarón 1407"),
        ("calle yaguaron nº 1.407", "Yaguarón 1407"),
        ("ellauri 350", "José Ellauri 350"),
        ("350 ellauri jose", "José Ellauri 350"),
        # Numbers in the street's name
        ("av 18 de julio 1357", "Avenida 18 de Julio 1357"),
        ("1357 18 de Julio", "Avenida 18 de Julio 1357"),
        ("18 de julio", "Avenida 18 de Julio"),
        ("ocho de octubre 2497", "Avenida 8 de Octubre 2497"),
        # Prefixes and typos
        ("teatro sol", "Teatro Solís"),
        ("yagua 1407", "Yaguarón 1407"),
        ("elauri 350", "José Ellauri 350"),
        ("elaur 350", "José Ellauri 350"),
        ("rohca 2215", "Rocha 2215"),
        # Abbreviations
        ("bv españa 2526", "Bulevar España 2526"),
        ("Avda. Gral. Flores 3000", "Avenida General Flores 3000"),
        ("dr martin martinez 1856", "Doctor Martín C Martínez 1856"),
        # Text after the address
        ("ellauri 350 montevideo", "José Ellauri 350"),
        ("ellauri montevideo", "José Ellauri"),
        ("Ellauri 350, Punta Carretas, 11300 Montevideo, Uruguay", "José Ellauri 350"),
        ("ellauri 350 apto 402", "José Ellauri 350"),
        ("ellauri 350/402", "José Ellauri 350"),
        ("ellauri 350 esq. solano garcia", "José Ellauri 350"),
        # House numbers
        ("Avenida Italia 2870", "Avenida Italia 2863"),
        ("san gabriel 4034", "San Gabriel 4034"),
        ("san gabriel 4034bis", "San Gabriel 4034 BIS"),
        # Corners, and names that contain "y"
        ("18 de julio y ejido", "Avenida 18 de Julio y Ejido"),
        ("18 y yi", "Avenida 18 de Julio y Yi"),
        ("bv artigas esq. rivera", "Bulevar General Artigas y Avenida General Rivera"),
        ("batlle y ordoñez y av italia", "Bulevar José Batlle y Ordóñez y Avenida Italia"),
        ("ejido esquina 18 de julio, montevideo", "Ejido y Avenida 18 de Julio"),
        ("ejido entre colonia y mercedes", "Ejido y Colonia"),
        ("herrera y obes 1215", "Julio Herrera y Obes 1215"),
        ("treinta y tres", "Treinta y Tres"),
        # Named points
        ("aeropuerto", "Aeropuerto Internacional de Carrasco"),
        ("farmashop convencion", "Farmashop, Convención 1406"),
    ],
)
async def test_expected_address_is_first(session, query, expected_label):
    results = await search_addresses(session, query=query)

    assert results[0].label == expected_label


@pytest.mark.parametrize(
    ("query", "lat", "lng"),
    [("yaguaron 1407", -34.9044, -56.1882), ("18 de julio y ejido", -34.9057, -56.1869)],
)
async def test_first_result_is_within_30_metres(session, query, lat, lng):
    results = await search_addresses(session, query=query)

    assert calculate_haversine_km(results[0], Coordinates(lat=lat, lng=lng)) < 0.03


async def test_parallel_streets_have_no_corner(session):
    results = await search_addresses(session, query="canelones y maldonado")

    assert "Canelones y Maldonado" not in [result.label for result in results]


@pytest.mark.parametrize("query", ["av", "santander", "rambla 1000"])
async def test_broad_query_gives_eight_distinct_results(session, query):
    results = await search_addresses(session, query=query)

    assert len({result.label for result in results}) == len(results) == 8
