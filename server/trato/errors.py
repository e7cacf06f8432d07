"""Errors that the API reports. Clients branch on `code`; `message` is for developers."""

import math
from datetime import UTC, datetime
from typing import ClassVar


class TratoError(Exception):
    status: ClassVar[int]
    code: ClassVar[str]
    # True where the failed call must still store its changes, such as an attempt counter.
    commits_transaction: ClassVar[bool] = False

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.details = details
        self.headers: dict[str, str] = {}


class WrongCodeError(TratoError):
    """Details: attemptsLeft, and retryAfterSeconds where it is 0 and the lock has begun."""

    status, code, commits_transaction = 400, "wrong_code", True


class CodeExpiredError(TratoError):
    status, code = 400, "code_expired"


class WrongPinError(TratoError):
    """Details: attemptsLeft, and retryAfterSeconds where it is 0 and the lock has begun."""

    status, code, commits_transaction = 400, "wrong_pin", True


class UnauthenticatedError(TratoError):
    status, code = 401, "unauthenticated"

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.headers["WWW-Authenticate"] = "Bearer"


class RoleRequiredError(TratoError):
    status, code = 403, "role_required"

    def __init__(self, role: str) -> None:
        super().__init__(f"the operation requires role={role}", role=role)


class ProfileIncompleteError(TratoError):
    status, code = 403, "profile_incomplete"


class VerificationRequiredError(TratoError):
    status, code = 403, "verification_required"


class SelfReviewError(TratoError):
    status, code = 403, "self_review"


class NotFoundError(TratoError):
    status, code = 404, "not_found"


class IdConflictError(TratoError):
    status, code = 409, "id_conflict"


class RequestClosedError(TratoError):
    status, code = 409, "request_closed"


class RequestExpiredError(TratoError):
    status, code = 409, "request_expired"


class TooManyOpenRequestsError(TratoError):
    """Details: limit."""

    status, code = 409, "too_many_open_requests"


class TooManySavedAddressesError(TratoError):
    """Details: limit."""

    status, code = 409, "too_many_saved_addresses"


class OfferClosedError(TratoError):
    status, code = 409, "offer_closed"


class OfferAlreadyPendingError(TratoError):
    status, code = 409, "offer_already_pending"


class TooManyOffersError(TratoError):
    """Details: limit."""

    status, code = 409, "too_many_offers"


class ProviderUnavailableError(TratoError):
    status, code = 409, "provider_unavailable"


class PlateInUseError(TratoError):
    status, code = 409, "plate_in_use"


class ActionNotAllowedError(TratoError):
    status, code = 409, "action_not_allowed"


class ActiveJobExistsError(TratoError):
    status, code = 409, "active_job_exists"


class OpenJobsExistError(TratoError):
    status, code = 409, "open_jobs_exist"


class AlreadyDecidedError(TratoError):
    """Details: status."""

    status, code = 409, "already_decided"


class AlreadyRatedError(TratoError):
    status, code = 409, "already_rated"


class ThreadReadOnlyError(TratoError):
    status, code = 409, "thread_read_only"


class LinkClosedError(TratoError):
    status, code = 410, "link_closed"


class TooLargeError(TratoError):
    """Details: maxBytes or maxPixels."""

    status, code = 413, "too_large"


class InvalidInputError(TratoError):
    """Details: fields, a list of {field, message}, where the schema rejected the input."""

    status, code = 422, "invalid_input"


class PhoneNotSupportedError(TratoError):
    """Details: prefixes."""

    status, code = 422, "phone_not_supported"


class PriceOutOfRangeError(TratoError):
    """Details: minPrice, maxPrice."""

    status, code = 422, "price_out_of_range"


class RouteTooShortError(TratoError):
    """Details: minKm."""

    status, code = 422, "route_too_short"


class RouteTooLongError(TratoError):
    """Details: maxKm."""

    status, code = 422, "route_too_long"


class ScheduleOutOfRangeError(TratoError):
    """Details: maxDays."""

    status, code = 422, "schedule_out_of_range"


class DocumentExpiredError(TratoError):
    status, code = 422, "document_expired"


class InvalidImageError(TratoError):
    status, code = 422, "invalid_image"


class InvalidAttachmentError(TratoError):
    status, code = 422, "invalid_attachment"


class ProofPhotoRequiredError(TratoError):
    status, code = 422, "proof_photo_required"


class RateLimitedError(TratoError):
    """Details: retryAfterSeconds."""

    status, code = 429, "rate_limited"

    def __init__(self, message: str, *, retry_at: datetime) -> None:
        delay_seconds = max(1, math.ceil((retry_at - datetime.now(UTC)).total_seconds()))
        super().__init__(message, retry_after_seconds=delay_seconds)
        self.headers["Retry-After"] = str(delay_seconds)


class CodeLockedError(RateLimitedError):
    code = "code_locked"


class PinLockedError(RateLimitedError):
    code = "pin_locked"


class DatabaseUnavailableError(TratoError):
    status, code = 503, "database_unavailable"


class SmsUnavailableError(TratoError):
    status, code = 503, "sms_unavailable"


class StorageUnavailableError(TratoError):
    status, code = 503, "storage_unavailable"


class ServerBusyError(TratoError):
    status, code = 503, "server_busy"
