"""A server with two worker processes and a database of its own."""

import asyncio
import json
import os
import signal
import sys
from contextlib import asynccontextmanager

from dev.database import SERVER_DIRECTORY, create_temporary_database, migrate_database
from dev.gateways import FakeSmsGateway, build_fake_gateways
from tests.support.tcp_proxy import find_free_port
from tests.support.waiting import wait_until
from trato.context import AppContext

WORKER_COUNT = 2


class ServerProcess:
    def __init__(self, settings, directory):
        self.port = find_free_port()
        self.metrics_port = find_free_port()
        self.log_path = directory / "server.log"
        # Gives the test's factories and queries the server's database and files.
        self.context = AppContext(settings, build_fake_gateways(FakeSmsGateway(), directory))
        self._killed_pids = []
        self._environment = {
            "DATABASE_URL": settings.database_url,
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "PUBLIC_URL": str(settings.public_url),
            "UPLOAD_DIRECTORY": str(directory),
            "PORT": str(self.port),
            "METRICS_PORT": str(self.metrics_port),
            "WORKER_COUNT": str(WORKER_COUNT),
        }

    async def start_process(self):
        with self.log_path.open("a") as log_file:
            self._process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "tests.server.workers"),
                cwd=SERVER_DIRECTORY,
                env=os.environ | self._environment,
                stdout=log_file,
                stderr=log_file,
            )

    async def stop_process(self):
        """Send SIGTERM, and return the exit code."""
        if self._process.returncode is None:
            self._process.terminate()
        return await self._process.wait()

    def read_log(self, **fields):
        """Return the log entries that include `fields`. Each complete line must be JSON."""
        entries = map(json.loads, self.log_path.read_text().split("\n")[:-1])
        return [entry for entry in entries if fields.items() <= entry.items()]

    def list_worker_pids(self):
        started_pids = [entry["pid"] for entry in self.read_log(event="worker_started")]
        return [pid for pid in started_pids if pid not in self._killed_pids]

    async def wait_for_workers(self):
        await wait_until(
            lambda: len(self.list_worker_pids()) == WORKER_COUNT, interval_seconds=0.25
        )

    def kill_oldest_worker(self):
        pid = self.list_worker_pids()[0]
        os.kill(pid, signal.SIGKILL)
        self._killed_pids.append(pid)
        return pid


@asynccontextmanager
async def run_server_process(settings, directory):
    with create_temporary_database(settings.database_url) as database_url:
        migrate_database(database_url)
        server = ServerProcess(
            settings.model_copy(update={"database_url": database_url}), directory
        )
        await server.start_process()
        try:
            await server.wait_for_workers()
            yield server
        finally:
            await server.stop_process()
            await server.context.engine.dispose()
