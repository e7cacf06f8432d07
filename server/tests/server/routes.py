"""Routes with which external tests arrange their own users and records."""

from datetime import timedelta

from fastapi import APIRouter
from sqlalchemy import Text, cast, update

from tests.factories.users import (
    Credentials,
    build_provider_options,
    create_credentials,
    generate_phone,
)
from tests.support.database import run_task
from trato.api.dependencies import Context, Session
from trato.domain.enums import DocumentStatus, DocumentType, Service, VehicleKind
from trato.errors import NotFoundError
from trato.models.base import Base
from trato.schemas.base import InputModel

router = APIRouter(prefix="/test")


class UserOptions(InputModel):
    name: str = "Ana Pereira"
    is_reviewer: bool = False


class ProviderUserOptions(InputModel):
    name: str = "Carlos Méndez"
    services: tuple[Service, ...] = tuple(Service)
    radius_km: int = 10
    document_types: tuple[DocumentType, ...] = tuple(DocumentType)
    document_status: DocumentStatus = DocumentStatus.APPROVED
    has_vehicle: bool = True
    vehicle_kind: VehicleKind = VehicleKind.CAR
    capacity_kg: int = 300


class Backdating(InputModel):
    table: str
    where: dict[str, str]
    columns: list[str]
    seconds: int


@router.post("/phones")
async def reserve_phone() -> dict[str, str]:
    """Return a phone number that has no account."""
    return {"phone": generate_phone()}


@router.post("/users")
async def create_user(body: UserOptions, context: Context) -> Credentials:
    return await create_credentials(context, name=body.name, is_reviewer=body.is_reviewer)


@router.post("/providers")
async def create_provider(body: ProviderUserOptions, context: Context) -> Credentials:
    """Create an offline provider: verified by default, unverified with `documentTypes: []`."""
    options = build_provider_options(
        services=body.services,
        radius_km=body.radius_km,
        document_types=body.document_types,
        document_status=body.document_status,
        has_vehicle=body.has_vehicle,
        vehicle={"kind": body.vehicle_kind, "capacity_kg": body.capacity_kg},
    )
    return await create_credentials(context, name=body.name, provider_options=options)


@router.get("/codes")
async def get_latest_code(phone: str, context: Context) -> dict[str, str]:
    if phone not in context.gateways.sms.latest_texts:
        raise NotFoundError(f"no code was sent to phone={phone}")
    return {"code": context.gateways.sms.get_latest_code(phone)}


@router.post("/backdate", status_code=204)
async def backdate_records(body: Backdating, session: Session) -> None:
    """Subtract `seconds` from `columns` in the rows of `table` that equal `where`."""
    table = Base.metadata.tables[body.table]
    result = await session.execute(
        update(table)
        .where(*(cast(table.c[name], Text) == value for name, value in body.where.items()))
        .values({name: table.c[name] - timedelta(seconds=body.seconds) for name in body.columns})
    )
    if result.rowcount == 0:
        raise NotFoundError(f"no row of table={body.table} matches where={body.where}")


@router.post("/tasks/{name}", status_code=204)
async def run_named_task(name: str, context: Context) -> None:
    await run_task(context, name)
