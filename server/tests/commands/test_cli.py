import asyncio

import pytest
from typer.testing import CliRunner

from tests.factories.verification import set_expiry_date
from trato.cli import cli


@pytest.fixture
def run_command(context):
    environment = {"DATABASE_URL": context.settings.database_url}
    # A command starts its own event loop, so it needs another thread.
    return lambda *arguments: asyncio.to_thread(CliRunner(env=environment).invoke, cli, arguments)


async def test_grant_reviewer_opens_the_staff_routes(run_command, customer):
    await run_command("grant-reviewer", customer.phone.replace("+598", "+598 "))

    assert (await customer.get("/staff/documents")).status_code == 200


async def test_revoke_option_closes_the_staff_routes(run_command, reviewer):
    await run_command("grant-reviewer", reviewer.phone, "--revoke")

    assert (await reviewer.get("/staff/documents")).status_code == 403


async def test_grant_reviewer_names_an_unknown_phone(run_command):
    result = await run_command("grant-reviewer", "+59899123456")

    assert (result.exit_code, result.output) == (1, "Error: no account has phone=+59899123456\n")


async def test_expire_documents_notifies_a_connected_provider(
    run_command, provider, context, sockets
):
    socket = await sockets.open_authenticated(provider)
    await set_expiry_date(context, "insurance", days=-1)

    await run_command("expire-documents")

    message = await socket.receive_message("provider.update", status="pending")
    assert message["data"]["online"] is False
