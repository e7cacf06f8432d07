import asyncio

from dev.database import create_temporary_database
from tests.support.tcp_proxy import find_free_port
from trato.commands.check_schema import require_current_schema
from trato.settings import CoreSettings


def get_exit_message(database_url):
    try:
        require_current_schema(CoreSettings(database_url=database_url))
    except SystemExit as error:
        return error.code
    return None


async def test_migrated_database_is_accepted(settings):
    assert await asyncio.to_thread(get_exit_message, settings.database_url) is None


async def test_unmigrated_database_is_refused_with_the_command_to_run(settings):
    with create_temporary_database(settings.database_url) as database_url:
        message = await asyncio.to_thread(get_exit_message, database_url)

    assert "alembic upgrade head" in message


async def test_unreachable_database_is_refused_with_the_cause():
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/trato"

    assert "Connection refused" in await asyncio.to_thread(get_exit_message, database_url)
