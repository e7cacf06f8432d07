"""SIGTERM arrives once, while a socket is open and a request waits for a row lock."""

import asyncio
from dataclasses import dataclass

import psycopg
import pytest

from tests.support.sockets import SocketFactory
from tests.support.waiting import wait_until

SELECT_BLOCKED_LOCKS = "SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"


@dataclass(frozen=True)
class Shutdown:
    close_code: int
    response_status: int
    exit_code: int


@pytest.fixture(scope="module", autouse=True)
async def shutdown(server, client, credentials):
    async with SocketFactory(server.port) as sockets:
        socket = await sockets.open_authenticated(credentials)
        with psycopg.connect(server.context.settings.database_url) as connection:
            connection.execute("SELECT FROM users FOR UPDATE")
            request = asyncio.create_task(client.patch("/me", json={"name": "Ana Silva"}))
            await wait_until(lambda: connection.execute(SELECT_BLOCKED_LOCKS).rowcount)
            stopping = asyncio.create_task(server.stop_process())
            close_code = await socket.wait_for_close_code()
    return Shutdown(close_code, (await request).status_code, await stopping)


def test_shutdown_tells_sockets_to_reconnect(shutdown):
    assert shutdown.close_code == 1012


def test_shutdown_completes_the_request_in_progress(shutdown):
    assert shutdown.response_status == 200


def test_shutdown_exits_with_code_0(shutdown):
    assert shutdown.exit_code == 0


def test_shutdown_runs_the_cleanup_of_each_worker(server):
    stopped_pids = {entry["pid"] for entry in server.read_log(event="worker_stopped")}

    assert stopped_pids == set(server.list_worker_pids())


def test_shutdown_logs_no_problem(server):
    assert {entry["level"] for entry in server.read_log()} == {"info"}
