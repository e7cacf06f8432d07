from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.errors import UnauthenticatedError
from trato.models.accounts import User
from trato.models.auth import AuthSession
from trato.schemas.auth import SignInResult
from trato.services.accounts import get_account
from trato.services.one_time_codes import consume_code
from trato.settings import Settings

SIGN_IN_PURPOSE = "sign_in"
TOKEN_ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=90)
TOKEN_CACHE_SIZE = 10_000

_SELECT_TOKEN_USER = (
    select(User)
    .join(AuthSession)
    .where(
        AuthSession.id == bindparam("auth_session_id"),
        User.auth_sub == bindparam("auth_sub"),
        AuthSession.expires_at > bindparam("now"),
    )
)


@dataclass(frozen=True)
class Principal:
    user: User
    auth_session_id: UUID


async def sign_in(
    session: AsyncSession, *, phone: str, code: str, settings: Settings
) -> SignInResult:
    """Issue a token for `phone`, and create its user on the first sign-in."""
    await consume_code(session, purpose=SIGN_IN_PURPOSE, phone=phone, code=code, settings=settings)
    user = await session.scalar(select(User).where(User.phone == phone))
    if user is None:
        user = User(phone=phone)
        session.add(user)
        await session.flush()
    token = issue_token(session, user=user, settings=settings)
    return SignInResult(token=token, user=await get_account(session, user=user))


def issue_token(session: AsyncSession, *, user: User, settings: Settings) -> str:
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    auth_session = AuthSession(id=uuid4(), user_id=user.id, expires_at=expires_at)
    session.add(auth_session)
    claims = {"sub": user.auth_sub, "jti": str(auth_session.id), "exp": expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


async def authenticate_token(session: AsyncSession, *, token: str, settings: Settings) -> Principal:
    auth_session_id, auth_sub = _decode_token(token, settings.secret_key.get_secret_value())
    parameters = {
        "auth_session_id": auth_session_id,
        "auth_sub": auth_sub,
        "now": datetime.now(UTC),
    }
    user = await session.scalar(_SELECT_TOKEN_USER, parameters)
    if user is None:
        raise UnauthenticatedError("token is revoked or expired")
    return Principal(user, auth_session_id)


@lru_cache(maxsize=TOKEN_CACHE_SIZE)
def _decode_token(token: str, secret_key: str) -> tuple[UUID, str]:
    """Return the session id and the subject. A cached result may have expired since."""
    try:
        claims = jwt.decode(token, secret_key, [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("token is malformed, expired or wrongly signed") from None
    return UUID(claims["jti"]), claims["sub"]
