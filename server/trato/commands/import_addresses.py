from pathlib import Path
from typing import Annotated

import typer

from trato.commands.runner import run_with_database
from trato.realtime.transactions import TransactionManager
from trato.services.address_import import FileReport, replace_address_index
from trato.settings import CoreSettings, load_settings

PATHS_HELP = "OpenAddresses CSV or GeoJSON, or GeoJSON with OpenStreetMap tags; plain or *.gz."


def import_addresses(
    paths: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False, help=PATHS_HELP)],
) -> None:
    """Replace the address index. The previous one stays in use until the import has succeeded."""
    settings = load_settings(CoreSettings)

    async def import_files(transactions: TransactionManager) -> list[FileReport]:
        async with transactions.open_session() as session:
            return await replace_address_index(
                session, paths=paths, country=settings.region.country, on_progress=_print_progress
            )

    failure_note = "The previous address index is still in use."
    for report in run_with_database(settings, import_files, failure_note=failure_note):
        typer.echo(f"{report.path}: {report.format_summary()}")
    typer.echo("Replaced the address index.")


def _print_progress(report: FileReport) -> None:
    typer.echo(f"{report.path}: read {report.row_count:,} rows", err=True)
