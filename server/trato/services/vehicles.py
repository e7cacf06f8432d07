from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import DocumentType, FilePurpose
from trato.domain.vehicles import normalize_plate
from trato.models.accounts import User
from trato.models.jobs import Job
from trato.models.vehicles import Vehicle
from trato.schemas.vehicles import VehicleDetail, VehicleUpdate
from trato.services.documents import retire_document_types
from trato.services.files import attach_file, release_files
from trato.services.jobs import require_no_open_jobs
from trato.services.provider_status import refresh_provider_status
from trato.services.providers import find_current_vehicle, lock_own_provider
from trato.settings import Region

VEHICLE_DOCUMENT_TYPES = (DocumentType.INSPECTION, DocumentType.INSURANCE)


async def update_vehicle(
    session: AsyncSession, *, user: User, update: VehicleUpdate, region: Region
) -> VehicleDetail:
    """Edit the vehicle. Another plate or kind replaces it, and retires its documents."""
    provider = await lock_own_provider(session, user)
    vehicle = await find_current_vehicle(session, provider)
    if vehicle:
        await release_files(session, [vehicle.photo_file_id])
    photo_file_id = await attach_file(
        session, owner=user, url=update.photo_url, purpose=FilePurpose.VEHICLE
    )
    if vehicle and not _is_same_vehicle(vehicle, update):
        await require_no_open_jobs(session, Job.provider_id == user.id)
        await retire_document_types(session, user.id, VEHICLE_DOCUMENT_TYPES)
        vehicle = None

    provider.vehicle = await session.merge(
        Vehicle(
            id=vehicle.id if vehicle else uuid4(),
            provider_id=user.id,
            photo_file_id=photo_file_id,
            **update.model_dump(by_alias=False, exclude={"photo_url"}),
        )
    )
    await session.flush()
    await refresh_provider_status(session, provider, region)
    return VehicleDetail.model_validate(provider.vehicle)


def _is_same_vehicle(vehicle: Vehicle, update: VehicleUpdate) -> bool:
    is_same_plate = normalize_plate(vehicle.plate) == normalize_plate(update.plate)
    return is_same_plate and vehicle.kind is update.kind
