import sys
from pathlib import Path

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy.orm import Session

from trato.commands.runner import run_with_database
from trato.realtime.transactions import TransactionManager
from trato.settings import CoreSettings

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


def require_current_schema(settings: CoreSettings) -> None:
    """Exit with the cause unless the database is reachable and at the latest migration."""
    revision = run_with_database(settings, _fetch_revision)
    expected_revision = ScriptDirectory(MIGRATIONS_DIRECTORY).get_current_head()
    if revision != expected_revision:
        sys.exit(
            f"Error: the database is at revision={revision}, and this version needs "
            f"revision={expected_revision}; run `python -m alembic upgrade head`"
        )


async def _fetch_revision(transactions: TransactionManager) -> str | None:
    async with transactions.open_session() as session:
        return await session.run_sync(_read_revision)


def _read_revision(session: Session) -> str | None:
    return MigrationContext.configure(session.connection()).get_current_revision()
