from pathlib import Path

from trato.realtime.transactions import open_transaction_manager
from trato.services.address_import import is_address_index_empty, replace_address_index
from trato.settings import CoreSettings

DATA_DIRECTORY = Path(__file__).parents[1] / "data"
BUNDLED_PATHS = (
    DATA_DIRECTORY / "montevideo-addresses.csv.gz",
    DATA_DIRECTORY / "montevideo-points-of-interest.geojson.gz",
)
BUNDLED_COUNTRY = "UY"


async def import_bundled_addresses(settings: CoreSettings) -> None:
    """Import the Montevideo files, unless the database already has an index."""
    async with (
        open_transaction_manager(settings) as transactions,
        transactions.open_session() as session,
    ):
        if await is_address_index_empty(session):
            await replace_address_index(session, paths=BUNDLED_PATHS, country=BUNDLED_COUNTRY)
