from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from trato.domain.enums import Role
from trato.schemas.base import FileUrl, InputModel, OutputModel, PersonName, Phone, constrain_text

MAX_EMERGENCY_CONTACT_COUNT = 3


class EmergencyContactInput(InputModel):
    label: Annotated[str, constrain_text(max_length=80)]
    phone: Phone


class EmergencyContactsUpdate(InputModel):
    items: list[EmergencyContactInput] = Field(max_length=MAX_EMERGENCY_CONTACT_COUNT)


class EmergencyContactDetail(OutputModel):
    id: UUID
    label: str
    phone: str


class UserSummary(OutputModel):
    """What the other party sees of a user. `name` is null once the account is deleted."""

    id: UUID
    name: str | None
    photo_url: str | None
    rating_avg: float | None
    rating_count: int


class Account(UserSummary):
    phone: str
    roles: list[Role]
    created_at: datetime
    emergency_contacts: list[EmergencyContactDetail]


class AccountUpdate(InputModel):
    name: PersonName | None = None
    photo_url: FileUrl | None = None
