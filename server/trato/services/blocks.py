from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from trato.domain.enums import OfferStatus
from trato.errors import InvalidInputError, NotFoundError
from trato.models.accounts import User
from trato.models.blocks import Block
from trato.models.offers import Offer
from trato.models.providers import ProviderProfile
from trato.models.requests import Request
from trato.schemas.accounts import UserSummary
from trato.schemas.blocks import BlockedUserPage
from trato.schemas.pagination import PageQuery
from trato.services.close_offers import close_offers
from trato.services.locking import add_row_lock
from trato.services.pagination import fetch_page


async def block_user(session: AsyncSession, *, user: User, blocked_id: UUID) -> UserSummary:
    """Stop the two users from being matched, and lapse the pending offers between them."""
    if blocked_id == user.id:
        raise InvalidInputError(f"userId={blocked_id} is the caller")
    blocked_user = await session.get(User, blocked_id)
    if blocked_user is None:
        raise NotFoundError(f"user id={blocked_id} not found")

    user_ids = [user.id, blocked_id]
    providers = select(ProviderProfile.user_id).where(ProviderProfile.user_id.in_(user_ids))
    await session.execute(
        add_row_lock(providers.order_by(ProviderProfile.user_id), ProviderProfile)
    )
    await session.execute(
        insert(Block).values(blocker_id=user.id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    is_between_users = Offer.provider_id.in_(user_ids) & Request.customer_id.in_(user_ids)
    await close_offers(session, is_between_users, OfferStatus.LAPSED)
    return UserSummary.model_validate(blocked_user)


async def unblock_user(session: AsyncSession, *, user: User, blocked_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.blocker_id == user.id, Block.blocked_id == blocked_id)
    )


async def list_blocked_users(
    session: AsyncSession, *, user: User, query: PageQuery
) -> BlockedUserPage:
    statement = (
        select(Block).options(joinedload(Block.blocked_user)).where(Block.blocker_id == user.id)
    )
    blocks, next_cursor = await fetch_page(
        session, statement, query, sort_key=(Block.created_at, Block.blocked_id)
    )
    return BlockedUserPage(items=[block.blocked_user for block in blocks], next_cursor=next_cursor)
