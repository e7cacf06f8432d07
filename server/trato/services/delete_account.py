"""Account deletion. The user's row stays, without personal data, for the other parties' jobs."""

from datetime import UTC, datetime

from sqlalchemy import ColumnElement, Numeric, cast, delete, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from trato.domain.enums import OfferStatus, ProviderStatus, RequestStatus, Role
from trato.domain.masking import MASK
from trato.models.accounts import EmergencyContact, User
from trato.models.auth import AuthSession
from trato.models.blocks import Block
from trato.models.documents import Document
from trato.models.files import File
from trato.models.jobs import Job
from trato.models.messages import Message
from trato.models.offers import Offer
from trato.models.providers import ProviderProfile
from trato.models.ratings import Rating
from trato.models.requests import REQUEST_HAS_OPEN_STATUS, Request
from trato.models.saved_addresses import SavedAddress
from trato.models.staff_actions import StaffAction
from trato.models.vehicles import Vehicle
from trato.realtime.notifications import TokenRevocation
from trato.realtime.transactions import queue_notification
from trato.services.accounts import lock_own_account
from trato.services.close_offers import close_offers
from trato.services.jobs import require_no_open_jobs
from trato.services.locking import add_row_lock
from trato.services.providers import get_provider
from trato.services.requests import close_request

# About 1 km.
APPROXIMATE_COORDINATE_DECIMALS = 2


async def delete_account(session: AsyncSession, *, user: User) -> None:
    await lock_own_account(session, user)
    if Role.PROVIDER in user.roles:
        await get_provider(session, user.id, lock=True)
    await _close_requests_and_offers(session, user)
    # Checked last, under the locks that exclude a concurrent acceptance.
    await require_no_open_jobs(session, or_(Job.customer_id == user.id, Job.provider_id == user.id))

    await _expire_files(session, user)
    await _anonymize_requests(session, user)
    await _anonymize_provider(session, user)
    await _anonymize_user(session, user)
    queue_notification(session, TokenRevocation(user_id=user.id))


async def _close_requests_and_offers(session: AsyncSession, user: User) -> None:
    statement = select(Request).where(Request.customer_id == user.id, REQUEST_HAS_OPEN_STATUS)
    requests = (await session.scalars(add_row_lock(statement.order_by(Request.id), Request))).all()
    for request in requests:
        close_request(session, request, RequestStatus.CANCELLED)
    is_on_own_request = Offer.request_id.in_([request.id for request in requests])
    is_own_offer = Offer.provider_id == user.id
    await close_offers(session, is_on_own_request | is_own_offer, OfferStatus.LAPSED)


async def _expire_files(session: AsyncSession, user: User) -> None:
    """Expire the user's uploads, except chat images and the proofs of other customers' jobs."""
    expire_files = update(File).values(delete_after=datetime.now(UTC))
    await session.execute(
        expire_files.where(
            File.owner_id == user.id,
            ~exists().where(Message.image_file_id == File.id),
            ~exists().where(Job.proof_file_id == File.id),
        )
    )
    own_job_proofs = select(Job.proof_file_id).where(Job.customer_id == user.id)
    await session.execute(expire_files.where(File.id.in_(own_job_proofs)))


async def _anonymize_requests(session: AsyncSession, user: User) -> None:
    await session.execute(
        update(Request)
        .where(Request.customer_id == user.id)
        .values(
            pickup_lat=_round_coordinate(Request.pickup_lat),
            pickup_lng=_round_coordinate(Request.pickup_lng),
            pickup_label=MASK,
            dropoff_lat=_round_coordinate(Request.dropoff_lat),
            dropoff_lng=_round_coordinate(Request.dropoff_lng),
            dropoff_label=MASK,
            stops=[],
            notes="",
            recipient_name=None,
            photo_file_id=None,
        )
    )
    await session.execute(
        update(Job)
        .where(Job.customer_id == user.id, Job.proof_file_id.is_not(None))
        .values(proof_file_id=None)
    )


async def _anonymize_provider(session: AsyncSession, user: User) -> None:
    await session.execute(delete(Document).where(Document.provider_id == user.id))
    await session.execute(
        update(ProviderProfile)
        .where(ProviderProfile.user_id == user.id)
        .values(
            status=ProviderStatus.UNVERIFIED,
            eligible_services=[],
            vehicle_id=None,
            online=False,
            online_plate=None,
            last_lat=None,
            last_lng=None,
            last_seen_at=None,
        )
    )
    await session.execute(
        update(Vehicle)
        .where(Vehicle.provider_id == user.id)
        .values(make="", model="", colour="", plate="", photo_file_id=None)
    )


async def _anonymize_user(session: AsyncSession, user: User) -> None:
    for statement in (
        delete(AuthSession).where(AuthSession.user_id == user.id),
        delete(EmergencyContact).where(EmergencyContact.user_id == user.id),
        delete(SavedAddress).where(SavedAddress.user_id == user.id),
        delete(Block).where(or_(Block.blocker_id == user.id, Block.blocked_id == user.id)),
        # Free text about the user is likely to name them.
        update(Rating)
        .where(Rating.to_id == user.id, Rating.comment.is_not(None))
        .values(comment=None),
        update(StaffAction).where(StaffAction.user_id == user.id).values(reason=None),
    ):
        await session.execute(statement)
    user.phone = None
    user.name = None
    user.photo_file_id = None
    user.roles = []
    user.deleted_at = datetime.now(UTC)


def _round_coordinate(column: InstrumentedAttribute[float]) -> ColumnElement[float]:
    return func.round(cast(column, Numeric), APPROXIMATE_COORDINATE_DECIMALS)
