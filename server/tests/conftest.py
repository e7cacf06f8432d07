"""Each pytest process has its own migrated database and one server on a loopback port."""

import secrets
from dataclasses import replace
from datetime import UTC, datetime

import pytest
import time_machine
from hypothesis import settings as hypothesis_settings

from dev.database import create_temporary_database, migrate_database
from dev.gateways import FakeSmsGateway, build_fake_gateways
from tests.factories.clients import ClientFactory
from tests.support.database import delete_all_rows
from tests.support.live_server import serve_app
from tests.support.sockets import SocketFactory
from trato.app import create_app
from trato.settings import CoreSettings, Region, Settings, load_settings

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")
hypothesis_settings.register_profile("thorough", max_examples=2000)


def pytest_addoption(parser):
    parser.addoption("--job-count", type=int, default=100, help="jobs of the fault-injection test")


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database(load_settings(CoreSettings).database_url) as database_url:
        migrate_database(database_url)
        yield Settings(
            database_url=database_url,
            secret_key=secrets.token_hex(32),
            public_url="https://trato.test",
            region=Region(),
        )


@pytest.fixture(scope="session")
def app(settings, tmp_path_factory):
    gateways = build_fake_gateways(FakeSmsGateway(), tmp_path_factory.mktemp("uploads"))
    return create_app(settings, gateways)


@pytest.fixture(scope="session")
async def server_port(app):
    """Run the realtime loops without the scheduler, so that tests decide when a task runs."""
    async with serve_app(app) as port:
        yield port


@pytest.fixture
async def context(app, server_port):
    """The application's context. Every row that the test writes is deleted after it."""
    context = app.state.context
    yield context
    await delete_all_rows(context)


@pytest.fixture
def clients(app, context):
    return ClientFactory(app)


@pytest.fixture
async def sockets(context, server_port):
    async with SocketFactory(server_port) as factory:
        yield factory


@pytest.fixture
def anonymous(clients):
    return clients.create_anonymous()


@pytest.fixture
async def customer(clients):
    return await clients.create_customer()


@pytest.fixture
async def provider(clients):
    """A verified provider who is online at the default pickup."""
    return await clients.create_provider()


@pytest.fixture
async def applicant(clients):
    """A provider without documents or a vehicle."""
    return await clients.create_offline_provider(document_types=(), has_vehicle=False)


@pytest.fixture
async def reviewer(clients):
    return await clients.create_reviewer()


@pytest.fixture
def sms(context):
    context.gateways.sms.latest_texts.clear()
    return context.gateways.sms


@pytest.fixture
def replace_gateways(context, monkeypatch):
    return lambda **gateways: monkeypatch.setattr(
        context, "gateways", replace(context.gateways, **gateways)
    )


@pytest.fixture
def clock():
    """A running clock that `clock.shift(timedelta)` moves."""
    with time_machine.travel(datetime.now(UTC).timestamp()) as traveller:
        yield traveller
