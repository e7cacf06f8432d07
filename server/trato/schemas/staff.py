"""What every staff resource shares. Only reviewers receive these schemas."""

from trato.schemas.accounts import UserSummary
from trato.schemas.base import InputModel, Reason


class StaffUser(UserSummary):
    phone: str | None


class StaffDecision(InputModel):
    reason: Reason
