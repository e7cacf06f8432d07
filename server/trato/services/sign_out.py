from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import Role
from trato.models.auth import AuthSession
from trato.realtime.notifications import TokenRevocation
from trato.realtime.transactions import queue_notification
from trato.services.auth import Principal
from trato.services.availability import set_offline
from trato.services.providers import get_provider


async def sign_out(session: AsyncSession, *, principal: Principal) -> None:
    """Revoke the token. A provider goes offline, because they could not act on an acceptance."""
    if Role.PROVIDER in principal.user.roles:
        provider = await get_provider(session, principal.user.id, lock=True)
        await set_offline(session, [provider], position_timed_out=False)
    await session.execute(delete(AuthSession).where(AuthSession.id == principal.auth_session_id))
    queue_notification(session, TokenRevocation(user_id=principal.user.id))
