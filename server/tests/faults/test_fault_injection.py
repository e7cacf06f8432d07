"""Jobs run through two workers while workers, client connections and database connections die.

The jobs run once, and each test checks one invariant. `--job-count 1000` runs the long form.
"""

import asyncio
from collections import Counter, defaultdict
from dataclasses import dataclass
from itertools import groupby

import pytest
from sqlalchemy import Text, cast, func, select
from sqlalchemy.orm import aliased

from tests.factories.clients import set_online
from tests.factories.users import build_provider_options, create_credentials
from tests.faults.injector import FaultInjector
from tests.faults.retrying_client import RetryingClient
from tests.faults.workload import Workload
from tests.support.database import execute_statement
from tests.support.responses import get_body
from tests.support.server_process import run_server_process
from tests.support.tcp_proxy import TcpProxy
from tests.support.waiting import wait_until
from trato.models.accounts import User
from trato.models.base import Base
from trato.models.events import Event
from trato.models.jobs import Job
from trato.models.messages import Message
from trato.models.providers import ProviderProfile
from trato.models.ratings import Rating
from trato.models.requests import Request
from trato.models.track_points import TrackPoint

MIN_CUSTOMER_COUNT = 10
# Below the limit of 30 requests an hour.
JOBS_PER_CUSTOMER = 25
ONCE_PER_JOB_TOTALS = {
    "requests": func.count(Request.id),
    "completed jobs": func.count(Job.id).filter(Job.status == "completed"),
    "messages": func.count(Message.id),
    "track points": func.count(TrackPoint.at),
    "ratings": func.count(Rating.id),
    "rating counts": func.sum(User.rating_count),
    "trip counts": func.sum(ProviderProfile.trip_count),
}


@dataclass(frozen=True)
class Outcome:
    clients: list[RetryingClient]
    acknowledged_ids: dict[str, set[str]]
    fault_counts: Counter


@pytest.fixture(scope="module")
def job_count(pytestconfig):
    return pytestconfig.getoption("job_count")


@pytest.fixture(scope="module")
async def server(settings, tmp_path_factory):
    async with run_server_process(settings, tmp_path_factory.mktemp("server")) as server:
        yield server


@pytest.fixture(scope="module")
async def proxy(server):
    async with TcpProxy("127.0.0.1", server.port) as proxy:
        yield proxy


@pytest.fixture(scope="module", autouse=True)
async def outcome(server, proxy, job_count):
    pair_count = max(MIN_CUSTOMER_COUNT, job_count // JOBS_PER_CUSTOMER)
    customers = [await create_client(server, proxy) for _ in range(pair_count)]
    providers = [await create_provider(server, proxy) for _ in range(pair_count)]
    clients = customers + providers
    workload = Workload(customers, providers)
    injector = FaultInjector(server, proxy, workload)

    async with asyncio.TaskGroup() as task_group:
        receivers = [task_group.create_task(client.receive_events_forever()) for client in clients]
        injection = task_group.create_task(injector.inject_faults_forever())
        await workload.run_jobs(job_count)
        injection.cancel()
        await wait_for_stored_events(server, clients)
        for receiver in receivers:
            receiver.cancel()
    for client in clients:
        await client.aclose()

    print("Killed:", dict(injector.fault_counts))
    print("Recovered from:", dict(sum((client.retry_counts for client in clients), Counter())))
    print("Conflicts over a provider:", workload.conflict_count)
    print("Events delivered:", sum(len(client.events) for client in clients))
    return Outcome(clients, workload.acknowledged_ids, injector.fault_counts)


async def create_client(server, proxy, **options):
    return RetryingClient(
        proxy.port, await create_credentials(server.context, name="Ana", **options)
    )


async def create_provider(server, proxy):
    provider = await create_client(server, proxy, provider_options=build_provider_options())
    get_body(await set_online(provider))
    return provider


async def fetch_values(server, statement):
    return (await execute_statement(server.context, statement)).scalars().all()


async def fetch_stored_events(server):
    events = defaultdict(list)
    for row in await execute_statement(server.context, select(Event).order_by(Event.id)):
        events[str(row.user_id)].append({"id": row.id, "type": row.type, "data": row.data})
    return events


async def wait_for_stored_events(server, clients):
    events = await fetch_stored_events(server)
    await wait_until(lambda: all(len(item.events) >= len(events[item.id]) for item in clients))


def list_job_changes(client):
    return [event["data"] for event in client.events if event["type"] == "job.status"]


def test_each_kind_of_fault_occurred(outcome):
    expected = {"workers", "client connections", "pooled connections", "LISTEN connections"}

    assert set(outcome.fault_counts.elements()) == expected


@pytest.mark.parametrize("table_name", ["requests", "offers", "jobs", "messages"])
async def test_no_acknowledged_write_is_missing(server, outcome, table_name):
    id_column = Base.metadata.tables[table_name].c.id

    stored_ids = set(await fetch_values(server, select(cast(id_column, Text))))

    assert outcome.acknowledged_ids[table_name] - stored_ids == set()


@pytest.mark.parametrize("total", ONCE_PER_JOB_TOTALS.values(), ids=ONCE_PER_JOB_TOTALS)
async def test_each_write_is_applied_once(server, job_count, total):
    assert await fetch_values(server, select(total)) == [job_count]


async def test_no_event_is_stored_twice(server):
    statement = select(Event.data).group_by(Event.user_id, Event.type, Event.data)

    assert await fetch_values(server, statement.having(func.count() > 1)) == []


async def test_no_provider_held_two_active_jobs(server):
    other = aliased(Job)
    overlapping_jobs = select(Job.id).where(
        other.provider_id == Job.provider_id,
        other.id != Job.id,
        other.activated_at.between(Job.activated_at, Job.closed_at),
    )

    assert await fetch_values(server, overlapping_jobs) == []


def test_no_status_went_backwards(outcome, job_count):
    status_sequences = Counter(
        tuple(change["status"] for change in changes)
        for client in outcome.clients
        for _, changes in groupby(list_job_changes(client), key=lambda change: change["jobId"])
    )

    assert status_sequences == {("assigned", "arrived", "started", "completed"): 2 * job_count}


async def test_each_client_saw_its_stored_events_once_and_in_order(server, outcome):
    seen_events = {client.id: client.events for client in outcome.clients}

    assert seen_events == await fetch_stored_events(server)


def test_server_logged_no_error(server):
    assert server.read_log(level="error") == []
