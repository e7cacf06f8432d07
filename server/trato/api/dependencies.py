"""Dependencies are async, because FastAPI runs a sync one in its thread pool.

FastAPI walks a shared dependency again for each of its dependents. Those that every route uses
therefore call each other directly.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from trato.context import AppContext
from trato.domain.enums import Language, Role
from trato.domain.ip_addresses import get_subscriber_network
from trato.errors import ServerBusyError, UnauthenticatedError
from trato.models.accounts import User
from trato.services.accounts import require_role
from trato.services.auth import Principal, authenticate_token
from trato.services.one_time_codes import CodeDelivery
from trato.settings import Region

SEMAPHORE_TIMEOUT_SECONDS = 8


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_region(request: Request) -> Region:
    return (await get_context(request)).settings.region


CurrentRegion = Annotated[Region, Depends(get_region)]


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Provide the request's session. A GET has no transaction, so it must not write."""
    context = await get_context(request)
    manager = context.transactions
    session_scope = (
        manager.open_read_session() if request.method == "GET" else manager.open_session()
    )
    async with _acquire_semaphore(context.session_semaphore), session_scope as session:
        yield session


# The function scope commits before the response is sent.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_principal(request: Request, session: Session, credentials: Credentials) -> Principal:
    if credentials is None:
        raise UnauthenticatedError("the Authorization header holds no bearer token")
    settings = (await get_context(request)).settings
    return await authenticate_token(session, token=credentials.credentials, settings=settings)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_current_user(request: Request, session: Session, credentials: Credentials) -> User:
    return (await get_principal(request, session, credentials)).user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_reviewer(user: CurrentUser) -> User:
    require_role(user, Role.REVIEWER)
    return user


Reviewer = Annotated[User, Depends(get_reviewer)]


async def get_ip_address(request: Request) -> str:
    return request.client.host if request.client else ""


IpAddress = Annotated[str, Depends(get_ip_address)]


async def get_language(request: Request) -> Language:
    is_spanish = request.headers.get("accept-language", "").lower().startswith(Language.SPANISH)
    return Language.SPANISH if is_spanish else Language.ENGLISH


PreferredLanguage = Annotated[Language, Depends(get_language)]


async def get_code_delivery(
    context: Context, language: PreferredLanguage, ip_address: IpAddress
) -> CodeDelivery:
    return CodeDelivery(context.gateways.sms, language, get_subscriber_network(ip_address))


CallerCodeDelivery = Annotated[CodeDelivery, Depends(get_code_delivery)]


async def limit_concurrent_uploads(context: Context) -> AsyncIterator[None]:
    async with _acquire_semaphore(context.upload_semaphore):
        yield


async def limit_concurrent_sms_sends(context: Context) -> AsyncIterator[None]:
    async with _acquire_semaphore(context.sms_semaphore):
        yield


@asynccontextmanager
async def _acquire_semaphore(semaphore: asyncio.Semaphore) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(SEMAPHORE_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError:
        raise ServerBusyError(f"the request queued for {SEMAPHORE_TIMEOUT_SECONDS} s") from None
    try:
        yield
    finally:
        semaphore.release()
