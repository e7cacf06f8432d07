from dataclasses import dataclass

from trato.gateways.face_matcher import FaceMatcher
from trato.gateways.file_storage import FileStorage
from trato.gateways.mail import MailGateway
from trato.gateways.sms import SmsGateway


@dataclass(frozen=True)
class Gateways:
    """The external systems that an entry point passes to `create_app`."""

    sms: SmsGateway
    file_storage: FileStorage
    face_matcher: FaceMatcher
    # None where the operator has set no safety address.
    mail: MailGateway | None = None
