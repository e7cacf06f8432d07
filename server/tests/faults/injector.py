import asyncio
from collections import Counter

from sqlalchemy import make_url

from dev.database import connect_to_server
from tests.support.waiting import wait_until

STALL_TIMEOUT_SECONDS = 120


class FaultInjector:
    """Repeats each fault after a fixed number of jobs, so that a fast machine skips none."""

    def __init__(self, server, proxy, workload):
        self.fault_counts = Counter()
        self._server = server
        self._proxy = proxy
        self._workload = workload

    async def inject_faults_forever(self):
        await asyncio.gather(
            self._repeat_fault(self._drop_client_connections, job_interval=7),
            self._repeat_fault(self._cut_database_connections, job_interval=11),
            self._repeat_fault(self._kill_worker, job_interval=37),
        )

    async def _repeat_fault(self, inject_fault, *, job_interval):
        while True:
            await self._wait_for_job_count(self._workload.completed_job_count + job_interval)
            await inject_fault()

    async def _wait_for_job_count(self, job_count):
        await wait_until(
            lambda: self._workload.completed_job_count >= job_count,
            timeout_seconds=STALL_TIMEOUT_SECONDS,
        )

    async def _drop_client_connections(self):
        self.fault_counts["client connections"] += await self._proxy.drop_connections()

    async def _cut_database_connections(self):
        database_url = self._server.context.settings.database_url
        for last_query in await asyncio.to_thread(_terminate_backends, database_url):
            kind = "LISTEN" if last_query.startswith("LISTEN") else "pooled"
            self.fault_counts[f"{kind} connections"] += 1

    async def _kill_worker(self):
        await self._server.wait_for_workers()
        self._server.kill_oldest_worker()
        self.fault_counts["workers"] += 1


def _terminate_backends(database_url):
    """Terminate the connections to the database of `database_url`. Return their last queries."""
    with connect_to_server(database_url) as connection:
        rows = connection.execute(
            "SELECT query, pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = %s AND usename = current_user",
            [make_url(database_url).database],
        )
        return [query for query, is_terminated in rows if is_terminated]
