from uuid import UUID

from trato.schemas.accounts import UserSummary
from trato.schemas.base import InputModel, Page


class BlockCreate(InputModel):
    user_id: UUID


class BlockedUserPage(Page[UserSummary]):
    pass
