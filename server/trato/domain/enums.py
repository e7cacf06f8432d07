from enum import StrEnum, auto


class Role(StrEnum):
    CUSTOMER = auto()
    PROVIDER = auto()
    REVIEWER = auto()


class Service(StrEnum):
    RIDE = auto()
    DELIVERY = auto()
    PARCEL = auto()
    FREIGHT = auto()


class SizeClass(StrEnum):
    SMALL = auto()
    MEDIUM = auto()
    LARGE = auto()
    EXTRA_LARGE = auto()


class VehicleKind(StrEnum):
    CAR = auto()
    MOTORBIKE = auto()
    VAN = auto()
    TRUCK = auto()


class ProviderStatus(StrEnum):
    UNVERIFIED = auto()
    PENDING = auto()
    VERIFIED = auto()
    SUSPENDED = auto()


class DocumentType(StrEnum):
    ID_FRONT = auto()
    ID_BACK = auto()
    FACE = auto()
    MESSAGING_NUMBER = auto()
    CRIMINAL_RECORD = auto()
    LICENCE = auto()
    INSPECTION = auto()
    INSURANCE = auto()


class DocumentStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    EXPIRED = auto()


class RequestStatus(StrEnum):
    OPEN = auto()
    MATCHED = auto()
    CANCELLED = auto()
    EXPIRED = auto()


class OfferKind(StrEnum):
    ACCEPT = auto()
    COUNTER = auto()


class OfferStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    REJECTED = auto()
    WITHDRAWN = auto()
    LAPSED = auto()


class JobStatus(StrEnum):
    ASSIGNED = auto()
    ARRIVED = auto()
    STARTED = auto()
    PICKED_UP = auto()
    COMPLETED = auto()
    CANCELLED = auto()


class JobOutcome(StrEnum):
    """Why a completed job did not reach its destination. A successful job has no outcome."""

    ENDED_EARLY = auto()
    UNDELIVERABLE = auto()


class JobAction(StrEnum):
    ACTIVATE = auto()
    ARRIVE = auto()
    START = auto()
    PICK_UP = auto()
    COMPLETE = auto()
    END_EARLY = auto()
    MARK_UNDELIVERABLE = auto()
    CANCEL = auto()
    REGENERATE_PIN = auto()
    RATE = auto()


class FilePurpose(StrEnum):
    PROFILE = auto()
    VEHICLE = auto()
    DOCUMENT = auto()
    SHIPMENT = auto()
    CHAT = auto()
    PROOF = auto()


class TrackingMode(StrEnum):
    """Why the server needs a user's position: an active job, being online, or not at all."""

    JOB = auto()
    AVAILABILITY = auto()
    NONE = auto()


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


class FaceMatch(StrEnum):
    MATCH = auto()
    UNCERTAIN = auto()
    MISMATCH = auto()
    NO_FACE = auto()
    NOT_RUN = auto()


class StaffActionKind(StrEnum):
    APPROVE_DOCUMENT = auto()
    REJECT_DOCUMENT = auto()
    SUSPEND_PROVIDER = auto()
    REINSTATE_PROVIDER = auto()
    RESOLVE_REPORT = auto()
    CLOSE_JOB = auto()
    GRANT_REVIEWER = auto()
    REVOKE_REVIEWER = auto()


class SavedAddressKind(StrEnum):
    HOME = auto()
    WORK = auto()
    OTHER = auto()


class SafetyEventKind(StrEnum):
    SHARE = auto()
    CALL = auto()


class ShareKind(StrEnum):
    """Whose link a share token is."""

    CUSTOMER = auto()
    PROVIDER = auto()
    RECIPIENT = auto()


class ReportCategory(StrEnum):
    SAFETY = auto()
    LOST_ITEM = auto()
    PRICE_DISPUTE = auto()
    DAMAGE = auto()
    OTHER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    RESOLVED = auto()
