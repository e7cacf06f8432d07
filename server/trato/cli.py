"""The operator's commands: `python -m trato.cli --help`."""

import typer

from trato.commands.expire_documents import expire_documents
from trato.commands.export_openapi import export_openapi
from trato.commands.grant_reviewer import grant_reviewer
from trato.commands.import_addresses import import_addresses

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.command()(expire_documents)
cli.command()(export_openapi)
cli.command()(grant_reviewer)
cli.command()(import_addresses)


@cli.callback()
def describe_cli() -> None:
    """Operate a Trato server. Commands that use the database read DATABASE_URL."""


if __name__ == "__main__":
    cli()
