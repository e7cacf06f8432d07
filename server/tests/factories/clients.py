from httpx import ASGITransport, AsyncClient

from tests.factories.locations import build_coordinates
from tests.factories.users import build_provider_options, create_credentials
from tests.support.responses import get_body
from trato.domain.enums import Service

BASE_URL = "http://trato.test"


class UserClient(AsyncClient):
    """An HTTP client that is signed in as one user."""

    def __init__(self, app, credentials):
        headers = {"Authorization": f"Bearer {credentials.token}"}
        super().__init__(transport=ASGITransport(app), base_url=BASE_URL, headers=headers)
        self.id = str(credentials.id)
        self.phone = credentials.phone
        self.token = credentials.token


class ClientFactory:
    def __init__(self, app):
        self._app = app

    def create_anonymous(self):
        return AsyncClient(transport=ASGITransport(self._app), base_url=BASE_URL)

    async def create_customer(self, *, name="Ana Pereira"):
        return await self._create_client(name=name)

    async def create_reviewer(self, *, name="Inés Cabrera"):
        return await self._create_client(name=name, is_reviewer=True)

    async def create_offline_provider(self, *, name="Carlos Méndez", is_reviewer=False, **options):
        provider_options = build_provider_options(**{"services": tuple(Service), **options})
        return await self._create_client(
            name=name, is_reviewer=is_reviewer, provider_options=provider_options
        )

    async def create_provider(self, *, distance_km=0, **options):
        provider = await self.create_offline_provider(**options)
        get_body(await set_online(provider, distance_km=distance_km))
        return provider

    async def _create_client(self, **options):
        return UserClient(self._app, await create_credentials(self._app.state.context, **options))


async def set_online(provider, *, distance_km=0):
    body = {"online": True, **build_coordinates(distance_km=distance_km)}
    return await provider.put("/provider/availability", json=body)
