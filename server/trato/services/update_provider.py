from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import ProviderStatus, Role, Service
from trato.models.accounts import User
from trato.models.jobs import Job
from trato.models.providers import ProviderProfile
from trato.schemas.providers import ProviderDetail, ProviderUpdate
from trato.services.accounts import lock_own_account
from trato.services.jobs import require_no_open_jobs
from trato.services.provider_status import refresh_provider_status
from trato.services.providers import build_provider_detail, get_eligibility, get_provider
from trato.settings import Region


async def update_provider(
    session: AsyncSession, *, user: User, update: ProviderUpdate, region: Region
) -> ProviderDetail:
    """Set the services and the radius. The first call adds the provider role."""
    await lock_own_account(session, user)
    if Role.PROVIDER in user.roles:
        provider = await get_provider(session, user.id, lock=True)
    else:
        user.roles = [*user.roles, Role.PROVIDER]
        provider = ProviderProfile(user_id=user.id)
        session.add(provider)
    provider.services = [service for service in Service if service in update.services]
    provider.radius_km = update.radius_km
    # Adding rides with an expired licence ends verification, which would cancel jobs.
    new_status = (await get_eligibility(session, provider, region)).status
    if provider.status is ProviderStatus.VERIFIED and new_status is not ProviderStatus.VERIFIED:
        await require_no_open_jobs(session, Job.provider_id == user.id)
    await refresh_provider_status(session, provider, region)
    return await build_provider_detail(session, provider, region)
