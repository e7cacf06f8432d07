from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import JobAction
from trato.errors import AlreadyRatedError
from trato.models.accounts import User
from trato.models.ratings import Rating
from trato.schemas.ratings import RatingCreate, RatingDetail
from trato.services.accounts import lock_user
from trato.services.jobs import get_job, require_allowed_action


async def rate_job(
    session: AsyncSession, *, user: User, job_id: UUID, draft: RatingCreate
) -> RatingDetail:
    job = await get_job(session, job_id, user=user)
    rated_user = await lock_user(session, job.get_other_party_id(user.id))
    # The lock serializes a repeated submission, so the ratings are read again under it.
    await session.refresh(job, ["ratings"])
    if job.find_rating(user.id):
        raise AlreadyRatedError(f"job id={job_id} already has the caller's rating")
    require_allowed_action(job, user, JobAction.RATE)

    rating = Rating(
        from_id=user.id, to_id=rated_user.id, stars=draft.stars, comment=draft.comment or None
    )
    job.ratings.append(rating)
    rated_user.rating_sum += draft.stars
    rated_user.rating_count += 1
    await session.flush()
    return RatingDetail.model_validate(rating)
