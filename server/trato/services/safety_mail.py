"""Mail about safety events. It is sent outside the request, so a failure cannot affect an event."""

from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import SafetyEventKind
from trato.gateways.mail import MailGateway
from trato.models.accounts import User
from trato.models.jobs import Job
from trato.models.safety_events import SafetyEvent
from trato.services.jobs import JOB_LOAD_OPTIONS
from trato.services.locking import add_row_lock
from trato.settings import Region

MAIL_RETRY_PERIOD = timedelta(days=1)
ACTION_DESCRIPTIONS = {
    SafetyEventKind.CALL: "opened an emergency call",
    SafetyEventKind.SHARE: "shared their live location",
}

logger = structlog.get_logger()


async def mail_safety_event(session: AsyncSession, *, mail: MailGateway, region: Region) -> int:
    """Mail the oldest unsent event. Return 1, or 0 if there is none or the send fails."""
    now = datetime.now(UTC)
    statement = (
        select(SafetyEvent)
        .where(SafetyEvent.mailed_at.is_(None), SafetyEvent.received_at > now - MAIL_RETRY_PERIOD)
        .order_by(SafetyEvent.received_at)
        .limit(1)
    )
    event = await session.scalar(add_row_lock(statement, SafetyEvent, skip_locked=True))
    if event is None:
        return 0
    job = await session.get_one(Job, event.job_id, options=JOB_LOAD_OPTIONS)
    subject = f"Trato safety: a {job.get_role(event.user_id)} {ACTION_DESCRIPTIONS[event.kind]}"
    try:
        await mail.send_mail(subject, _format_body(event, job, region))
    except OSError as error:
        logger.warning("safety_mail_failed", error_type=type(error).__name__)
        return 0
    event.mailed_at = now
    return 1


def _format_body(event: SafetyEvent, job: Job, region: Region) -> str:
    vehicle = job.vehicle
    fields = {
        "Time": f"{event.at.astimezone(region.time_zone):%Y-%m-%d %H:%M:%S %Z}",
        "Position": "unknown" if event.lat is None else f"{event.lat}, {event.lng}",
        "Customer": _format_user(job.customer),
        "Provider": _format_user(job.provider.user),
        "Vehicle": f"{vehicle.colour} {vehicle.make} {vehicle.model} {vehicle.plate}",
        "Route": f"{job.request.pickup_label} to {job.request.dropoff_label}",
        "Job": f"{job.id} ({job.request.service}, {job.status})",
    }
    return "\n".join(f"{name}: {value}" for name, value in fields.items())


def _format_user(user: User) -> str:
    return "Deleted user" if user.deleted_at else f"{user.name}, {user.phone}"
