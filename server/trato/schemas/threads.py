from uuid import UUID

from pydantic import Field

from trato.domain.enums import Role
from trato.schemas.accounts import UserSummary
from trato.schemas.base import InputModel, OutputModel, Page, Timestamp


class ThreadDetail(OutputModel):
    id: UUID
    request_id: UUID
    job_id: UUID | None
    role: Role = Field(description="The caller's role in the thread.")
    other_party: UserSummary
    is_read_only: bool


class ReadReceipt(InputModel):
    sent_at: Timestamp = Field(description="The `sentAt` of the newest message that was shown.")


class UnreadCount(OutputModel):
    thread_id: UUID
    unread_count: int


class UnreadCountPage(Page[UnreadCount]):
    """The 100 threads with the newest unread messages."""
