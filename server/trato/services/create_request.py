from datetime import UTC, datetime, timedelta

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import FilePurpose
from trato.errors import IdConflictError, ScheduleOutOfRangeError, TooManyOpenRequestsError
from trato.models.accounts import User
from trato.models.requests import Request
from trato.schemas.requests import RequestCreate, RequestDetail
from trato.services.accounts import lock_own_account, require_complete_profile
from trato.services.files import attach_file
from trato.services.matching import REQUEST_IS_OPEN
from trato.services.quotes import calculate_quote, require_price_in_range
from trato.services.rate_limits import RateLimit, consume_rate_limit
from trato.services.requests import build_own_request, queue_request_update
from trato.settings import Region

REQUEST_LIFETIME = timedelta(minutes=10)
MAX_SCHEDULE_LEAD_TIME = timedelta(days=30)
MAX_OPEN_REQUESTS = 5
REQUEST_LIMIT = RateLimit("requests_per_customer", 30, timedelta(hours=1))

_SELECT_PRECONDITIONS = select(
    exists().where(Request.id == bindparam("request_id")),
    select(func.count())
    .where(Request.customer_id == bindparam("customer_id"), REQUEST_IS_OPEN)
    .scalar_subquery(),
)


async def create_request(
    session: AsyncSession, *, user: User, draft: RequestCreate, region: Region
) -> RequestDetail:
    """Open a request, or return the caller's existing request with `draft.id`."""
    require_complete_profile(user)
    await lock_own_account(session, user)
    parameters = {"request_id": draft.id, "customer_id": user.id}
    is_id_used, open_count = (await session.execute(_SELECT_PRECONDITIONS, parameters)).one()
    if is_id_used:
        existing_request = await session.get_one(Request, draft.id)
        if existing_request.customer_id != user.id:
            raise IdConflictError(f"id={draft.id} is already in use")
        return await build_own_request(session, existing_request)

    now = datetime.now(UTC)
    quote = calculate_quote(draft, region)
    require_price_in_range(
        "offeredPrice", draft.offered_price, min_price=quote.min_price, max_price=quote.max_price
    )
    _check_schedule(draft.scheduled_at, now)
    await _check_limits(session, user, open_count)

    request = Request(
        id=draft.id,
        customer=user,
        service=draft.service,
        created_at=now,
        scheduled_at=draft.scheduled_at,
        expires_at=(draft.scheduled_at or now) + REQUEST_LIFETIME,
        pickup_lat=draft.pickup.lat,
        pickup_lng=draft.pickup.lng,
        pickup_label=draft.pickup.label,
        dropoff_lat=draft.dropoff.lat,
        dropoff_lng=draft.dropoff.lng,
        dropoff_label=draft.dropoff.label,
        stops=[stop.model_dump() for stop in draft.stops],
        distance_km=quote.distance_km,
        duration_min=quote.duration_min,
        notes=draft.notes or "",
        weight_kg=draft.weight_kg,
        size_class=draft.size_class,
        recipient_name=draft.recipient_name,
        photo_file_id=await attach_file(
            session, owner=user, url=draft.photo_url, purpose=FilePurpose.SHIPMENT
        ),
        reference_price=quote.reference_price,
        offered_price=draft.offered_price,
        currency=quote.currency,
    )
    session.add(request)
    await session.flush()
    queue_request_update(session, request)
    return RequestDetail.from_object(request, pending_offer_count=0)


def _check_schedule(scheduled_at: datetime | None, now: datetime) -> None:
    if scheduled_at and not now < scheduled_at <= now + MAX_SCHEDULE_LEAD_TIME:
        max_days = MAX_SCHEDULE_LEAD_TIME.days
        raise ScheduleOutOfRangeError(
            f"scheduledAt={scheduled_at.isoformat()} is not within the next {max_days} days",
            max_days=max_days,
        )


async def _check_limits(session: AsyncSession, user: User, open_count: int) -> None:
    if open_count >= MAX_OPEN_REQUESTS:
        raise TooManyOpenRequestsError(
            f"a customer is limited to {MAX_OPEN_REQUESTS} open requests", limit=MAX_OPEN_REQUESTS
        )
    await consume_rate_limit(session, REQUEST_LIMIT, user.id)
