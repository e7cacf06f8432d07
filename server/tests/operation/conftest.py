import pytest
from httpx import AsyncClient, Limits

from tests.factories.users import create_credentials
from tests.support.server_process import run_server_process
from tests.support.sockets import SocketFactory


@pytest.fixture(scope="module")
async def server(settings, tmp_path_factory):
    async with run_server_process(settings, tmp_path_factory.mktemp("server")) as server:
        yield server


@pytest.fixture(scope="module")
async def credentials(server):
    return await create_credentials(server.context, name="Ana Pereira")


@pytest.fixture(scope="module")
async def client(server, credentials):
    """Each request has its own connection, so that both workers get some."""
    async with AsyncClient(
        base_url=f"http://127.0.0.1:{server.port}",
        headers={"Authorization": f"Bearer {credentials.token}"},
        limits=Limits(max_keepalive_connections=0),
        timeout=30,
        trust_env=False,
    ) as client:
        yield client


@pytest.fixture
async def sockets(server):
    async with SocketFactory(server.port) as factory:
        yield factory
