import re
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from trato.domain.enums import StaffActionKind
from trato.domain.vehicles import normalize_plate
from trato.errors import AlreadyDecidedError, NotFoundError
from trato.models.accounts import User
from trato.models.providers import ProviderProfile
from trato.models.staff_actions import StaffAction
from trato.models.vehicles import Vehicle
from trato.schemas.pagination import MAX_PAGE_SIZE
from trato.schemas.staff_providers import StaffProviderDetail, StaffProviderPage, StaffProviderQuery
from trato.services.face_comparisons import find_latest_face_match
from trato.services.locking import add_row_lock
from trato.services.pagination import fetch_page
from trato.services.provider_status import refresh_provider_status
from trato.services.providers import build_provider_detail
from trato.services.staff import require_impartial_reviewer
from trato.settings import Region

_SELECT_PROVIDERS = (
    select(ProviderProfile)
    .join(ProviderProfile.user)
    .outerjoin(ProviderProfile.vehicle)
    .options(contains_eager(ProviderProfile.user), contains_eager(ProviderProfile.vehicle))
    .where(User.deleted_at.is_(None))
)


async def search_providers(
    session: AsyncSession, *, query: StaffProviderQuery
) -> StaffProviderPage:
    statement = _SELECT_PROVIDERS
    if query.status:
        statement = statement.where(ProviderProfile.status == query.status)
    if words := query.query.split():
        statement = statement.where(_build_search_condition(words))
    providers, next_cursor = await fetch_page(
        session, statement, query, sort_key=(ProviderProfile.created_at, ProviderProfile.user_id)
    )
    return StaffProviderPage(items=providers, next_cursor=next_cursor)


async def get_provider_detail(
    session: AsyncSession, *, provider_id: UUID, region: Region
) -> StaffProviderDetail:
    provider = await _get_provider(session, provider_id)
    actions = await session.scalars(
        select(StaffAction)
        .options(joinedload(StaffAction.reviewer))
        .where(StaffAction.user_id == provider_id)
        .order_by(StaffAction.created_at.desc())
        .limit(MAX_PAGE_SIZE)
    )
    return StaffProviderDetail.from_object(
        await build_provider_detail(session, provider, region),
        user=provider.user,
        face_match=await find_latest_face_match(session, provider_id),
        actions=actions.all(),
    )


async def set_suspension(
    session: AsyncSession,
    provider_id: UUID,
    *,
    is_suspended: bool,
    reviewer: User,
    reason: str,
    region: Region,
) -> StaffProviderDetail:
    require_impartial_reviewer(reviewer, [provider_id])
    provider = await _get_provider(session, provider_id, lock=True)
    if is_suspended == (provider.suspended_at is not None):
        raise AlreadyDecidedError(
            f"provider id={provider_id} has status={provider.status}", status=provider.status
        )
    provider.suspended_at = datetime.now(UTC) if is_suspended else None
    kind = StaffActionKind.SUSPEND_PROVIDER if is_suspended else StaffActionKind.REINSTATE_PROVIDER
    session.add(StaffAction(kind=kind, reviewer_id=reviewer.id, user_id=provider_id, reason=reason))
    await refresh_provider_status(session, provider, region)
    return await get_provider_detail(session, provider_id=provider_id, region=region)


async def _get_provider(
    session: AsyncSession, provider_id: UUID, *, lock: bool = False
) -> ProviderProfile:
    statement = _SELECT_PROVIDERS.where(ProviderProfile.user_id == provider_id)
    result = await session.scalars(add_row_lock(statement, ProviderProfile) if lock else statement)
    if (provider := result.first()) is None:
        raise NotFoundError(f"provider id={provider_id} not found")
    return provider


def _build_search_condition(words: list[str]) -> ColumnElement[bool]:
    name = func.lower(func.unaccent(User.name))
    conditions = [and_(*(func.strpos(name, func.lower(func.unaccent(word))) > 0 for word in words))]
    if characters := normalize_plate("".join(words)):
        plate = func.regexp_replace(func.upper(Vehicle.plate), r"\W", "", "g")
        conditions.append(plate.contains(characters))
    # A national number starts with a trunk prefix of zeros, which E.164 omits.
    if phone_match := re.fullmatch(r"0*([0-9]{3,})", characters):
        conditions.append(User.phone.contains(phone_match[1]))
    return or_(*conditions)
