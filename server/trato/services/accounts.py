from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import Role
from trato.errors import ProfileIncompleteError, RoleRequiredError, UnauthenticatedError
from trato.models.accounts import EmergencyContact, User
from trato.schemas.accounts import Account, EmergencyContactInput
from trato.services.locking import add_row_lock

_LOCK_USER = add_row_lock(select(User).where(User.id == bindparam("user_id")), User)


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    return (await session.scalars(_LOCK_USER, {"user_id": user_id})).one()


async def lock_own_account(session: AsyncSession, user: User) -> None:
    """Serialize the caller's writes, and reject one that raced with the account's deletion."""
    if (await lock_user(session, user.id)).deleted_at:
        raise UnauthenticatedError(f"user id={user.id} is deleted")


def require_role(user: User, role: Role) -> None:
    if role not in user.roles:
        raise RoleRequiredError(role)


def require_complete_profile(user: User) -> None:
    if not user.name or not user.photo_file_id:
        raise ProfileIncompleteError("name and photoUrl must be set with PATCH /me")


async def get_account(session: AsyncSession, *, user: User) -> Account:
    contacts = await session.scalars(
        select(EmergencyContact)
        .where(EmergencyContact.user_id == user.id)
        .order_by(EmergencyContact.sort_index)
    )
    return Account.from_object(user, emergency_contacts=contacts.all())


async def replace_emergency_contacts(
    session: AsyncSession, *, user: User, contacts: list[EmergencyContactInput]
) -> Account:
    await lock_own_account(session, user)
    await session.execute(delete(EmergencyContact).where(EmergencyContact.user_id == user.id))
    session.add_all(
        EmergencyContact(user_id=user.id, sort_index=index, label=item.label, phone=item.phone)
        for index, item in enumerate(contacts)
    )
    return await get_account(session, user=user)
