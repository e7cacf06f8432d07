"""The job state machine, expressed as the actions that each party may take."""

from datetime import timedelta

from trato.domain.enums import JobAction, JobStatus, Role, Service

UNSTARTED_JOB_STATUSES = (JobStatus.ASSIGNED, JobStatus.ARRIVED)
STARTED_JOB_STATUSES = (JobStatus.STARTED, JobStatus.PICKED_UP)

ACTIVATION_LEAD_TIME = timedelta(hours=2)
MIN_SCHEDULE_GAP = timedelta(hours=2)
RATING_WINDOW = timedelta(days=7)
MAX_PIN_ATTEMPTS = 5
PIN_LOCK_DURATION = timedelta(minutes=5)


def list_lifecycle_actions(
    *, status: JobStatus, service: Service, role: Role, is_activated: bool
) -> list[JobAction]:
    """Return the actions of `role` on a job, forward step first. Time limits are not applied."""
    if role is Role.CUSTOMER:
        return _list_customer_actions(status)
    return _list_provider_actions(status, service, is_activated)


def _list_customer_actions(status: JobStatus) -> list[JobAction]:
    if status in UNSTARTED_JOB_STATUSES:
        return [JobAction.REGENERATE_PIN, JobAction.CANCEL]
    if status in STARTED_JOB_STATUSES:
        return [JobAction.END_EARLY]
    return []


def _list_provider_actions(
    status: JobStatus, service: Service, is_activated: bool
) -> list[JobAction]:
    match status:
        case JobStatus.ASSIGNED:
            return [JobAction.ARRIVE if is_activated else JobAction.ACTIVATE, JobAction.CANCEL]
        case JobStatus.ARRIVED:
            return [JobAction.START, JobAction.CANCEL]
        case JobStatus.STARTED if service is Service.RIDE:
            return [JobAction.COMPLETE, JobAction.END_EARLY]
        case JobStatus.STARTED:
            return [JobAction.PICK_UP, JobAction.MARK_UNDELIVERABLE, JobAction.END_EARLY]
        case JobStatus.PICKED_UP:
            return [JobAction.COMPLETE, JobAction.MARK_UNDELIVERABLE, JobAction.END_EARLY]
        case JobStatus.COMPLETED | JobStatus.CANCELLED:
            return []
