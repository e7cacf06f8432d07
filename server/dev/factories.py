"""Builders of users and providers, for the test logins and for the tests."""

from collections.abc import Collection
from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.images import draw_document, draw_portrait, draw_vehicle
from trato.domain.eligibility import EXPIRING_DOCUMENT_TYPES
from trato.domain.enums import DocumentStatus, DocumentType, FilePurpose, Role, Service, VehicleKind
from trato.gateways.file_storage import FileStorage
from trato.models.accounts import User
from trato.models.documents import Document
from trato.models.files import File
from trato.models.providers import ProviderProfile
from trato.models.vehicles import Vehicle
from trato.services.face_comparisons import queue_face_comparison
from trato.services.provider_status import refresh_provider_status
from trato.settings import Region


@dataclass(frozen=True)
class VehicleOptions:
    plate: str
    kind: VehicleKind = VehicleKind.CAR
    make: str = "Chevrolet"
    model: str = "Onix"
    colour: str = "White"
    capacity_kg: int = 300


@dataclass(frozen=True)
class ProviderOptions:
    vehicle: VehicleOptions | None
    services: Collection[Service] = (Service.RIDE, Service.DELIVERY, Service.PARCEL)
    radius_km: int = 10
    document_types: Collection[DocumentType] = tuple(DocumentType)
    document_status: DocumentStatus = DocumentStatus.APPROVED


async def insert_user(
    session: AsyncSession, storage: FileStorage, *, phone: str, name: str, is_reviewer: bool = False
) -> User:
    roles = [Role.CUSTOMER, Role.REVIEWER] if is_reviewer else [Role.CUSTOMER]
    user = User(phone=phone, name=name, roles=roles)
    session.add(user)
    await session.flush()
    user.photo_file_id = await _insert_file(
        session, storage, user, FilePurpose.PROFILE, draw_portrait(name)
    )
    return user


async def insert_provider(
    session: AsyncSession,
    storage: FileStorage,
    *,
    user: User,
    options: ProviderOptions,
    region: Region,
) -> None:
    user.roles = [*user.roles, Role.PROVIDER]
    provider = ProviderProfile(
        user_id=user.id, services=list(options.services), radius_km=options.radius_km
    )
    if options.vehicle:
        file_id = await _insert_file(session, storage, user, FilePurpose.VEHICLE, draw_vehicle())
        provider.vehicle = Vehicle(
            provider_id=user.id, photo_file_id=file_id, **asdict(options.vehicle)
        )
    session.add(provider)
    await session.flush()

    for document_type in options.document_types:
        document = Document(provider_id=user.id, type=document_type, status=options.document_status)
        if document_type in EXPIRING_DOCUMENT_TYPES:
            document.expires_at = region.get_today() + timedelta(days=365)
        if document_type is DocumentType.MESSAGING_NUMBER:
            document.phone = user.phone
            document.status = DocumentStatus.APPROVED
        else:
            content = _draw_evidence(user, document_type)
            document.file_id = await _insert_file(
                session, storage, user, FilePurpose.DOCUMENT, content
            )
        session.add(document)
    await queue_face_comparison(session, user.id)
    await refresh_provider_status(session, provider, region)


def _draw_evidence(user: User, document_type: DocumentType) -> bytes:
    if document_type is DocumentType.FACE:
        return draw_portrait(user.name)
    return draw_document(document_type.replace("_", " "))


async def _insert_file(
    session: AsyncSession, storage: FileStorage, owner: User, purpose: FilePurpose, content: bytes
) -> UUID:
    file = File(id=uuid4(), owner_id=owner.id, purpose=purpose)
    session.add(file)
    await session.flush()
    await storage.write_file(file.id, content)
    return file.id
