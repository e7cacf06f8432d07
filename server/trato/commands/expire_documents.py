from functools import partial

import typer

from trato.commands.runner import run_with_database
from trato.services import documents
from trato.settings import CoreSettings, load_settings


def expire_documents() -> None:
    """Expire overdue documents now, as the server does after each midnight."""
    settings = load_settings(CoreSettings)
    process_batch = partial(documents.expire_documents, region=settings.region)
    provider_count = run_with_database(
        settings, lambda transactions: transactions.process_batches(process_batch)
    )
    typer.echo(f"Providers with newly expired documents: {provider_count}")
