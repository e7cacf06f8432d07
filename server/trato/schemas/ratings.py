from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from trato.schemas.base import MASKED, InputModel, OutputModel, constrain_text


class RatingCreate(InputModel):
    stars: int = Field(strict=True, ge=1, le=5)
    comment: Annotated[str, constrain_text(min_length=0, max_length=300), MASKED] | None = None


class RatingDetail(OutputModel):
    id: UUID
    job_id: UUID
    from_id: UUID
    to_id: UUID
    stars: int
    comment: str | None
    created_at: datetime
