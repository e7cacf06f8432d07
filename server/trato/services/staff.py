from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import Role, StaffActionKind
from trato.errors import NotFoundError, SelfReviewError
from trato.models.accounts import User
from trato.models.staff_actions import StaffAction
from trato.services.locking import add_row_lock


def require_impartial_reviewer(reviewer: User, affected_user_ids: Collection[UUID]) -> None:
    if reviewer.id in affected_user_ids:
        raise SelfReviewError(f"reviewer id={reviewer.id} is affected by this action")


async def set_reviewer_role(session: AsyncSession, *, phone: str, is_reviewer: bool) -> None:
    user = await session.scalar(add_row_lock(select(User).where(User.phone == phone), User))
    if user is None:
        raise NotFoundError(f"no account has phone={phone}")
    other_roles = [role for role in user.roles if role is not Role.REVIEWER]
    user.roles = [*other_roles, Role.REVIEWER] if is_reviewer else [*other_roles]
    kind = StaffActionKind.GRANT_REVIEWER if is_reviewer else StaffActionKind.REVOKE_REVIEWER
    session.add(StaffAction(kind=kind, user_id=user.id))
