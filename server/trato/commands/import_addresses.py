import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from typing import Annotated, NoReturn

import psycopg
import typer
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from trato.database import create_database_engine
from trato.gateways.address_files import AddressFileError
from trato.services.address_import import FileReport, is_address_index_empty, replace_address_index
from trato.settings import CoreSettings, load_settings

DATA_DIRECTORY = Path(__file__).parents[2] / "data"
BUNDLED_PATHS = (
    DATA_DIRECTORY / "montevideo-addresses.csv.gz",
    DATA_DIRECTORY / "montevideo-points-of-interest.geojson.gz",
)
BUNDLED_COUNTRY = "UY"
PATHS_HELP = "OpenAddresses CSV or GeoJSON, or GeoJSON with OpenStreetMap tags; plain or *.gz."


def import_addresses(
    paths: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False, help=PATHS_HELP)],
) -> None:
    """Replace the address index. Running servers use the new one as soon as it is complete."""
    try:
        reports = asyncio.run(_import_files(load_settings(CoreSettings), paths))
    except (AddressFileError, psycopg.Error) as error:
        _exit_with_error(error)
    except DBAPIError as error:
        _exit_with_error(error.orig)
    for report in reports:
        typer.echo(f"{report.path}: {report.format_summary()}")
    typer.echo("Replaced the address index.")


async def import_bundled_addresses(settings: CoreSettings) -> None:
    """Import the Montevideo files, unless the database already has an index."""
    async with _open_transaction(settings) as session:
        if await is_address_index_empty(session):
            await replace_address_index(session, paths=BUNDLED_PATHS, country=BUNDLED_COUNTRY)


async def _import_files(settings: CoreSettings, paths: list[Path]) -> list[FileReport]:
    async with _open_transaction(settings) as session:
        return await replace_address_index(
            session, paths=paths, country=settings.region.country, on_progress=_print_progress
        )


@asynccontextmanager
async def _open_transaction(settings: CoreSettings) -> AsyncIterator[AsyncSession]:
    engine = create_database_engine(settings)
    try:
        async with AsyncSession(engine) as session, session.begin():
            yield session
    finally:
        await engine.dispose()


def _print_progress(report: FileReport) -> None:
    typer.echo(f"{report.path}: read {report.row_count:,} rows", err=True)


def _exit_with_error(cause: BaseException | None) -> NoReturn:
    typer.echo(f"Import failed: {cause}\nThe previous address index is still in use.", err=True)
    raise typer.Exit(1)
