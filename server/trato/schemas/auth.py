from typing import Annotated

from pydantic import Field

from trato.schemas.accounts import Account
from trato.schemas.base import InputModel, OutputModel, Phone


class CodeRequest(InputModel):
    phone: Phone


class CodeReceipt(OutputModel):
    expires_in_seconds: int
    resend_after_seconds: int


class CodeVerification(CodeRequest):
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class SignInResult(OutputModel):
    token: str
    user: Account
