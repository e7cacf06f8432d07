"""Codes that prove possession of a phone number."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import Language
from trato.errors import CodeExpiredError, CodeLockedError, PhoneNotSupportedError, WrongCodeError
from trato.gateways.sms import SmsGateway
from trato.models.auth import OneTimeCode
from trato.schemas.auth import CodeReceipt
from trato.services.hashing import (
    calculate_keyed_digest,
    generate_digits,
    hash_secret,
    verify_secret,
)
from trato.services.locking import add_row_lock
from trato.services.rate_limits import RateLimit, consume_rate_limit
from trato.settings import Settings

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=5)
CODE_LOCK_DURATION = timedelta(minutes=5)
MAX_CODE_FAILURES = 5

RESEND_LIMIT = RateLimit("code_resend", 1, timedelta(seconds=30))
PHONE_LIMIT = RateLimit("codes_per_phone", 5, timedelta(hours=1))
IP_ADDRESS_LIMIT = RateLimit("codes_per_ip_address", 200, timedelta(hours=1))

SMS_TEMPLATES = {
    Language.ENGLISH: "Your Trato code is {code}. Do not share it.",
    Language.SPANISH: "Tu código de Trato es {code}. No lo compartas.",
}


@dataclass(frozen=True)
class CodeDelivery:
    """How to send a code, and which client asked for it."""

    sms: SmsGateway
    language: Language
    ip_address: str


async def send_code(
    session: AsyncSession, *, purpose: str, phone: str, delivery: CodeDelivery, settings: Settings
) -> CodeReceipt:
    """Replace the code of (`purpose`, `phone`) and send it. The failure count is kept."""
    prefixes = settings.region.phone_prefixes
    if not phone.startswith(prefixes):
        raise PhoneNotSupportedError(f"phone must start with one of {prefixes}", prefixes=prefixes)

    key = _build_code_key(purpose, phone, settings)
    expires_at = datetime.now(UTC) + CODE_LIFETIME
    # The no-op update locks an existing row, so that retention cannot delete it.
    await session.execute(
        insert(OneTimeCode)
        .values(key=key, expires_at=expires_at)
        .on_conflict_do_update(index_elements=[OneTimeCode.key], set_={"key": key})
    )
    record = await _lock_code(session, key)

    phone_digest = calculate_keyed_digest(phone, settings)
    await consume_rate_limit(session, PHONE_LIMIT, phone_digest)
    await consume_rate_limit(session, RESEND_LIMIT, phone_digest)
    ip_address_digest = calculate_keyed_digest(delivery.ip_address, settings)
    await consume_rate_limit(session, IP_ADDRESS_LIMIT, ip_address_digest)

    code = generate_digits(CODE_DIGIT_COUNT)
    record.code_hash = await hash_secret(code, settings)
    record.expires_at = expires_at
    await delivery.sms.send_text(phone, SMS_TEMPLATES[delivery.language].format(code=code))
    return CodeReceipt(
        expires_in_seconds=CODE_LIFETIME.seconds, resend_after_seconds=RESEND_LIMIT.window.seconds
    )


async def consume_code(
    session: AsyncSession, *, purpose: str, phone: str, code: str, settings: Settings
) -> None:
    """Invalidate the code of (`purpose`, `phone`) if `code` matches, or count a failure."""
    record = await _lock_code(session, _build_code_key(purpose, phone, settings))
    if record.code_hash is None or record.expires_at <= datetime.now(UTC):
        raise CodeExpiredError("the code for phone is expired or already used")
    if not await verify_secret(code, record.code_hash, settings):
        raise _count_failure(record)
    record.code_hash = None
    record.failure_count = 0


def _build_code_key(purpose: str, phone: str, settings: Settings) -> str:
    return calculate_keyed_digest(f"{purpose}:{phone}", settings)


async def _lock_code(session: AsyncSession, key: str) -> OneTimeCode:
    statement = select(OneTimeCode).where(OneTimeCode.key == key)
    record = await session.scalar(add_row_lock(statement, OneTimeCode))
    if record is None:
        raise CodeExpiredError("no code was sent to phone")
    if record.locked_until and record.locked_until > datetime.now(UTC):
        raise CodeLockedError(
            f"phone is locked after {MAX_CODE_FAILURES} wrong codes", retry_at=record.locked_until
        )
    return record


def _count_failure(record: OneTimeCode) -> WrongCodeError:
    record.failure_count += 1
    error = WrongCodeError(
        "code does not match", attempts_left=MAX_CODE_FAILURES - record.failure_count
    )
    if record.failure_count == MAX_CODE_FAILURES:
        record.failure_count = 0
        record.locked_until = datetime.now(UTC) + CODE_LOCK_DURATION
        error.details["retry_after_seconds"] = CODE_LOCK_DURATION.seconds
    return error
