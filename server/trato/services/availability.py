from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import OfferStatus
from trato.domain.vehicles import normalize_plate
from trato.errors import PlateInUseError, VerificationRequiredError
from trato.models.accounts import User
from trato.models.offers import Offer
from trato.models.providers import ProviderProfile
from trato.schemas.providers import AvailabilityUpdate, ProviderDetail
from trato.services.close_offers import IS_UNSCHEDULED, close_offers
from trato.services.locking import add_row_lock
from trato.services.matching import HAS_RECENT_POSITION
from trato.services.providers import (
    build_provider_detail,
    find_current_vehicle,
    get_eligibility,
    get_provider,
    queue_provider_update,
)
from trato.settings import Region

TIMEOUT_BATCH_SIZE = 100


async def set_availability(
    session: AsyncSession, *, user: User, update: AvailabilityUpdate, region: Region
) -> ProviderDetail:
    provider = await get_provider(session, user.id, lock=True)
    if update.online:
        await _set_online(session, provider, update, region)
    else:
        await set_offline(session, [provider], position_timed_out=False)
    return await build_provider_detail(session, provider, region)


async def time_out_providers(session: AsyncSession) -> int:
    """Set one batch of the providers with an old position offline, and return its size."""
    statement = (
        select(ProviderProfile)
        .where(ProviderProfile.online, ~HAS_RECENT_POSITION)
        .limit(TIMEOUT_BATCH_SIZE)
    )
    result = await session.scalars(add_row_lock(statement, ProviderProfile, skip_locked=True))
    providers = result.all()
    if providers:
        await set_offline(session, providers, position_timed_out=True)
    return len(providers)


async def _set_online(
    session: AsyncSession, provider: ProviderProfile, update: AvailabilityUpdate, region: Region
) -> None:
    eligibility = await get_eligibility(session, provider, region)
    vehicle = await find_current_vehicle(session, provider)
    if not eligibility.services or vehicle is None:
        raise VerificationRequiredError(
            f"online=true requires an eligible service; status={eligibility.status}"
        )
    plate = normalize_plate(vehicle.plate)
    provider.online = True
    provider.online_plate = plate
    provider.position_timed_out = False
    provider.last_lat = update.lat
    provider.last_lng = update.lng
    provider.last_seen_at = datetime.now(UTC)
    try:
        await session.flush()
    except IntegrityError:
        raise PlateInUseError(f"plate={plate} is online under another provider") from None
    queue_provider_update(session, provider)


async def set_offline(
    session: AsyncSession, providers: Sequence[ProviderProfile], *, position_timed_out: bool
) -> None:
    for provider in providers:
        provider.online = False
        provider.position_timed_out = position_timed_out
        queue_provider_update(session, provider)
    # Customers could no longer accept these offers.
    is_own_offer = Offer.provider_id.in_([provider.user_id for provider in providers])
    await close_offers(session, is_own_offer & IS_UNSCHEDULED, OfferStatus.LAPSED)
