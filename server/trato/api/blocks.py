from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.api.dependencies import CurrentUser, Session
from trato.schemas.accounts import UserSummary
from trato.schemas.blocks import BlockCreate, BlockedUserPage
from trato.schemas.pagination import PageQuery
from trato.services import blocks

router = APIRouter(prefix="/me/blocked-users", tags=["account"])


@router.get("")
async def list_blocked_users(
    query: Annotated[PageQuery, Query()], session: Session, user: CurrentUser
) -> BlockedUserPage:
    return await blocks.list_blocked_users(session, user=user, query=query)


@router.post("", status_code=201)
async def block_user(body: BlockCreate, session: Session, user: CurrentUser) -> UserSummary:
    return await blocks.block_user(session, user=user, blocked_id=body.user_id)


@router.delete("/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, session: Session, user: CurrentUser) -> None:
    await blocks.unblock_user(session, user=user, blocked_id=user_id)
