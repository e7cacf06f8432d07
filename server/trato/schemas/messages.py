from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from trato.schemas.base import MASKED, FileUrl, InputModel, OutputModel, Page, constrain_text


class MessageCreate(InputModel):
    id: UUID
    text: Annotated[str, constrain_text(min_length=0, max_length=2000), MASKED] = ""
    image_url: FileUrl | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and not self.image_url:
            raise ValueError("text or imageUrl is required")
        return self


class MessageDetail(OutputModel):
    id: UUID
    thread_id: UUID
    job_id: UUID | None = Field(description="The job that continues the thread.")
    sender_id: UUID
    text: str
    image_url: str | None
    sent_at: datetime


class MessagePage(Page[MessageDetail]):
    """Newest first. The cursor leads to older messages."""
