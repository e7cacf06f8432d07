import asyncio
import sys
from collections.abc import Awaitable, Callable
from typing import TypeVar

import psycopg
from sqlalchemy.exc import DBAPIError

from trato.errors import TratoError
from trato.gateways.address_files import AddressFileError
from trato.realtime.transactions import TransactionManager, open_transaction_manager
from trato.settings import CoreSettings

ResultT = TypeVar("ResultT")


def run_with_database(
    settings: CoreSettings,
    operation: Callable[[TransactionManager], Awaitable[ResultT]],
    *,
    failure_note: str = "",
) -> ResultT:
    """Run `operation` to its end, and exit with a message instead of a traceback if it fails."""

    async def run_operation() -> ResultT:
        async with open_transaction_manager(settings) as transactions:
            return await operation(transactions)

    try:
        return asyncio.run(run_operation())
    except (TratoError, AddressFileError, psycopg.Error) as error:
        cause = str(error)
    except DBAPIError as error:
        cause = f"the database at DATABASE_URL failed: {error.orig}"
    sys.exit(f"Error: {cause}\n{failure_note}".rstrip())
