import asyncio

import pytest
from typer.testing import CliRunner

from dev.addresses import import_bundled_addresses
from tests.factories.addresses import (
    build_address,
    build_named_point,
    import_features,
    search_labels,
    write_features,
)
from trato.cli import cli
from trato.services import address_import


@pytest.fixture(autouse=True)
async def previous_index(context):
    await import_features(context, build_address("Rocha", 10))


@pytest.fixture
def address_path(tmp_path):
    return write_features(tmp_path / "addresses.geojson", build_address("Rocha", 20))


@pytest.fixture
def damaged_path(tmp_path):
    path = tmp_path / "damaged.csv"
    path.write_text("LON;LAT;NUMBER;STREET\n-56.201.100;-34.907.800;30;Rocha\n")
    return path


@pytest.fixture
def run_import(settings):
    async def run_command(*paths, database_url=settings.database_url):
        arguments = ["import-addresses", *map(str, paths)]
        environment = {"DATABASE_URL": database_url}
        # The command starts its own event loop.
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return run_command


async def test_import_replaces_the_index_of_a_running_server(run_import, address_path, customer):
    await run_import(address_path)

    assert await search_labels(customer, "rocha 10") == ["Rocha 20"]


async def test_import_combines_files(run_import, address_path, tmp_path, customer):
    point_path = write_features(tmp_path / "points.geojson", build_named_point("Bar Rocha"))

    await run_import(address_path, point_path)

    assert await search_labels(customer, "rocha") == ["Rocha", "Bar Rocha"]


async def test_import_counts_skipped_rows_by_reason(run_import, address_path):
    numberless = build_address("Rocha", "")
    write_features(
        address_path, build_address("Rocha", 20), numberless, build_address("", 5), numberless
    )

    result = await run_import(address_path)

    assert result.stdout.splitlines() == [
        f"{address_path}: 1 of 4 rows are usable",
        "  2 skipped, first at row 2: no house number",
        "  1 skipped, first at row 3: no street or name",
        "Replaced the address index.",
    ]


async def test_import_prints_progress(run_import, address_path, monkeypatch):
    monkeypatch.setattr(address_import, "PROGRESS_INTERVAL_ROWS", 2)
    write_features(address_path, *[build_address("Rocha", 20)] * 5)

    result = await run_import(address_path)

    assert result.stderr.splitlines() == [f"{address_path}: read {count} rows" for count in (2, 4)]


async def test_failed_import_keeps_the_previous_index(
    run_import, address_path, damaged_path, customer
):
    await run_import(address_path, damaged_path)

    assert await search_labels(customer, "rocha 20") == ["Rocha 10"]


async def test_failed_import_exits_with_the_cause(run_import, damaged_path):
    result = await run_import(damaged_path)

    assert result.exit_code == 1
    assert "first at row 2: coordinates are not WGS 84 degrees" in result.output


async def test_missing_database_exits_with_the_cause(run_import, address_path, settings):
    database_url = settings.database_url.replace("trato_test_", "trato_missing_")

    result = await run_import(address_path, database_url=database_url)

    assert result.exit_code == 1
    assert "trato_missing_" in result.output


async def test_previous_index_is_served_during_an_import(context, address_path, customer):
    async with context.transactions.open_session() as session:
        await address_import.replace_address_index(session, paths=[address_path], country="UY")

        assert await search_labels(customer, "rocha 20") == ["Rocha 10"]


async def test_concurrent_imports_leave_one_index(context, customer):
    await asyncio.gather(
        import_features(context, build_address("Luis Lamas", 10)),
        import_features(context, build_address("Andrés Lamas", 10)),
    )

    assert await search_labels(customer, "lamas") in (["Luis Lamas"], ["Andrés Lamas"])


async def test_bundled_import_keeps_an_existing_index(settings, customer):
    await import_bundled_addresses(settings)

    assert await search_labels(customer, "rocha 2215") == ["Rocha 10"]
