from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import JobAction, Role
from trato.domain.job_transitions import MAX_PIN_ATTEMPTS, PIN_LOCK_DURATION
from trato.errors import PinLockedError, WrongPinError
from trato.models.accounts import User
from trato.models.jobs import Job
from trato.realtime.transactions import queue_event
from trato.schemas.events import PinLockedData, PinLockedEvent
from trato.schemas.jobs import JobWithPin
from trato.services.hashing import generate_digits, hash_secret, verify_secret
from trato.services.job_details import build_job_detail
from trato.services.jobs import lock_job_as, require_allowed_action
from trato.settings import Settings

PIN_DIGIT_COUNT = 4


async def generate_pin(settings: Settings) -> tuple[str, str]:
    """Return a random PIN and its hash."""
    pin = generate_digits(PIN_DIGIT_COUNT)
    return pin, await hash_secret(pin, settings)


async def regenerate_pin(
    session: AsyncSession, *, user: User, job_id: UUID, settings: Settings
) -> JobWithPin:
    """Replace the PIN. The attempt count and the lock are unchanged."""
    job = await lock_job_as(session, job_id, user=user, role=Role.CUSTOMER)
    require_allowed_action(job, user, JobAction.REGENERATE_PIN)
    pin, job.pin_hash = await generate_pin(settings)
    job.pin_version += 1
    return JobWithPin.from_object(build_job_detail(job, user), pin=pin)


async def verify_pin(session: AsyncSession, job: Job, pin: str, settings: Settings) -> None:
    """Raise unless `pin` is correct and entry is unlocked. The caller holds the job's row lock."""
    if job.pin_locked_until and job.is_pin_locked:
        raise PinLockedError(
            f"PIN entry is locked after {MAX_PIN_ATTEMPTS} wrong attempts",
            retry_at=job.pin_locked_until,
        )
    if await verify_secret(pin, job.pin_hash, settings):
        return

    job.pin_attempts += 1
    error = WrongPinError("pin does not match", attempts_left=MAX_PIN_ATTEMPTS - job.pin_attempts)
    if job.pin_attempts == MAX_PIN_ATTEMPTS:
        job.pin_attempts = 0
        job.pin_locked_until = datetime.now(UTC) + PIN_LOCK_DURATION
        error.details["retry_after_seconds"] = PIN_LOCK_DURATION.seconds
        data = PinLockedData(job_id=job.id, locked_until=job.pin_locked_until)
        queue_event(session, job.party_ids, PinLockedEvent(data=data))
    raise error
