from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.eligibility import Eligibility, evaluate_eligibility
from trato.domain.enums import Role, StaffActionKind
from trato.errors import RoleRequiredError
from trato.models.accounts import User
from trato.models.documents import Document
from trato.models.providers import ProviderProfile
from trato.models.staff_actions import StaffAction
from trato.models.vehicles import Vehicle
from trato.realtime.transactions import queue_event
from trato.schemas.events import ProviderEventData, ProviderUpdateEvent
from trato.schemas.providers import ProviderDetail, ProviderSummary
from trato.services.accounts import lock_own_account
from trato.services.checklist import build_checklist
from trato.services.locking import add_row_lock
from trato.settings import Region

_SELECT_PROVIDER = select(ProviderProfile).where(ProviderProfile.user_id == bindparam("user_id"))
_LOCK_PROVIDER = add_row_lock(_SELECT_PROVIDER, ProviderProfile)


async def get_provider(
    session: AsyncSession, user_id: UUID, *, lock: bool = False
) -> ProviderProfile:
    statement = _LOCK_PROVIDER if lock else _SELECT_PROVIDER
    provider = await session.scalar(statement, {"user_id": user_id})
    if provider is None:
        raise RoleRequiredError(Role.PROVIDER)
    return provider


async def lock_own_provider(session: AsyncSession, user: User) -> ProviderProfile:
    await lock_own_account(session, user)
    return await get_provider(session, user.id, lock=True)


async def find_current_vehicle(session: AsyncSession, provider: ProviderProfile) -> Vehicle | None:
    return await session.get(Vehicle, provider.vehicle_id) if provider.vehicle_id else None


async def list_current_documents(session: AsyncSession, provider_id: UUID) -> list[Document]:
    """Return the provider's documents that are not replaced, oldest first."""
    documents = await session.scalars(
        select(Document)
        .where(Document.provider_id == provider_id, Document.replaced_at.is_(None))
        .order_by(Document.created_at)
    )
    return list(documents)


async def get_eligibility(
    session: AsyncSession, provider: ProviderProfile, region: Region
) -> Eligibility:
    documents = await list_current_documents(session, provider.user_id)
    return _evaluate_provider(provider, documents, region)


async def build_provider_detail(
    session: AsyncSession, provider: ProviderProfile, region: Region
) -> ProviderDetail:
    documents = await list_current_documents(session, provider.user_id)
    eligibility = _evaluate_provider(provider, documents, region)
    return ProviderDetail.from_object(
        provider,
        status=eligibility.status,
        suspension_reason=await _find_suspension_reason(session, provider),
        eligible_services=eligibility.services,
        online=provider.online and bool(eligibility.services),
        vehicle=await find_current_vehicle(session, provider),
        checklist=build_checklist(documents, region.get_today()),
    )


def build_provider_summary(provider: ProviderProfile) -> ProviderSummary:
    return ProviderSummary.from_object(provider.user, trip_count=provider.trip_count)


def queue_provider_update(session: AsyncSession, provider: ProviderProfile) -> None:
    data = ProviderEventData(status=provider.status, online=provider.online)
    queue_event(session, [provider.user_id], ProviderUpdateEvent(data=data))


async def _find_suspension_reason(session: AsyncSession, provider: ProviderProfile) -> str | None:
    if provider.suspended_at is None:
        return None
    reasons = await session.scalars(
        select(StaffAction.reason)
        .where(
            StaffAction.user_id == provider.user_id,
            StaffAction.kind == StaffActionKind.SUSPEND_PROVIDER,
        )
        .order_by(StaffAction.created_at.desc())
        .limit(1)
    )
    return reasons.first()


def _evaluate_provider(
    provider: ProviderProfile, documents: list[Document], region: Region
) -> Eligibility:
    return evaluate_eligibility(
        services=provider.services,
        documents=documents,
        has_vehicle=provider.vehicle_id is not None,
        is_suspended=provider.suspended_at is not None,
        today=region.get_today(),
    )
