"""The messages that workers send each other."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field


class UserMessage(BaseModel):
    """Send `text` to the sockets of one user."""

    kind: Literal["user_message"] = "user_message"
    user_id: UUID
    text: str


class RequestChange(BaseModel):
    """Send a request's current state to the providers that it matches."""

    kind: Literal["request_change"] = "request_change"
    request_id: UUID


class TokenRevocation(BaseModel):
    """Close those sockets of one user whose token is no longer valid."""

    kind: Literal["token_revocation"] = "token_revocation"
    user_id: UUID


Notification = Annotated[UserMessage | RequestChange | TokenRevocation, Field(discriminator="kind")]
