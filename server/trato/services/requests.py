"""A customer's requests after their creation."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import OfferStatus, RequestStatus
from trato.errors import NotFoundError, RequestClosedError, RequestExpiredError
from trato.models.accounts import User
from trato.models.jobs import Job
from trato.models.offers import OFFER_IS_PENDING, Offer
from trato.models.requests import REQUEST_HAS_OPEN_STATUS, Request
from trato.realtime.notifications import RequestChange
from trato.realtime.transactions import queue_event, queue_notification
from trato.schemas.events import RequestEventData, RequestUpdateEvent
from trato.schemas.requests import RequestDetail, RequestPage, RequestQuery
from trato.services.close_offers import close_offers
from trato.services.locking import add_row_lock
from trato.services.matching import REQUEST_IS_OPEN
from trato.services.nearby_requests import get_request_for_provider
from trato.services.pagination import fetch_page
from trato.services.quotes import require_price_in_range
from trato.settings import Region

EXPIRY_BATCH_SIZE = 100

_SELECT_OWN_REQUEST = select(Request).where(
    Request.id == bindparam("request_id"), Request.customer_id == bindparam("customer_id")
)
_LOCK_OWN_REQUEST = add_row_lock(_SELECT_OWN_REQUEST, Request)
_SELECT_PROGRESS = select(
    Request.id,
    select(Job.id).where(Job.request_id == Request.id).label("job_id"),
    select(func.count())
    .where(Offer.request_id == Request.id, OFFER_IS_PENDING, REQUEST_IS_OPEN)
    .label("pending_offer_count"),
).where(Request.id == any_(bindparam("request_ids", type_=ARRAY(Uuid))))


async def get_request(
    session: AsyncSession, *, user: User, request_id: UUID, region: Region
) -> RequestDetail:
    parameters = {"request_id": request_id, "customer_id": user.id}
    request = await session.scalar(_SELECT_OWN_REQUEST, parameters)
    if request is None:
        return await get_request_for_provider(
            session, user=user, request_id=request_id, region=region
        )
    return await build_own_request(session, request)


async def list_requests(session: AsyncSession, *, user: User, query: RequestQuery) -> RequestPage:
    statement = select(Request).where(Request.customer_id == user.id)
    if query.status == "open":
        statement = statement.where(REQUEST_IS_OPEN)
    requests, next_cursor = await fetch_page(
        session, statement, query, sort_key=(Request.created_at, Request.id)
    )
    return RequestPage(items=await _build_own_requests(session, requests), next_cursor=next_cursor)


async def raise_offered_price(
    session: AsyncSession, *, user: User, request_id: UUID, offered_price: int
) -> RequestDetail:
    request = await lock_own_request(session, user, request_id)
    require_open_request(request)
    require_price_in_range(
        "offeredPrice", offered_price, min_price=request.offered_price, max_price=request.max_price
    )
    if offered_price > request.offered_price:
        request.offered_price = offered_price
        queue_request_update(session, request)
    return await build_own_request(session, request)


async def cancel_request(session: AsyncSession, *, user: User, request_id: UUID) -> RequestDetail:
    request = await lock_own_request(session, user, request_id)
    if request.status is not RequestStatus.CANCELLED:
        require_open_request(request)
        close_request(session, request, RequestStatus.CANCELLED)
        await close_offers(session, Offer.request_id == request.id, OfferStatus.LAPSED)
    return await build_own_request(session, request)


async def expire_requests(session: AsyncSession) -> int:
    """Close one batch of the requests that are past `expires_at`, and return its size."""
    statement = (
        select(Request)
        .where(REQUEST_HAS_OPEN_STATUS, Request.expires_at <= datetime.now(UTC))
        .limit(EXPIRY_BATCH_SIZE)
    )
    requests = (await session.scalars(add_row_lock(statement, Request, skip_locked=True))).all()
    for request in requests:
        close_request(session, request, RequestStatus.EXPIRED)
    request_ids = [request.id for request in requests]
    if request_ids:
        await close_offers(session, Offer.request_id.in_(request_ids), OfferStatus.LAPSED)
    return len(requests)


async def lock_own_request(session: AsyncSession, user: User, request_id: UUID) -> Request:
    parameters = {"request_id": request_id, "customer_id": user.id}
    request = await session.scalar(_LOCK_OWN_REQUEST, parameters)
    if request is None:
        raise NotFoundError(f"request id={request_id} not found")
    return request


def require_open_request(request: Request) -> None:
    if request.effective_status is RequestStatus.EXPIRED:
        raise RequestExpiredError(
            f"request id={request.id} expired at {request.expires_at.isoformat()}"
        )
    if request.status is not RequestStatus.OPEN:
        raise RequestClosedError(f"request id={request.id} has status={request.status}")


def close_request(session: AsyncSession, request: Request, status: RequestStatus) -> None:
    request.status = status
    queue_request_update(session, request)


def queue_request_update(session: AsyncSession, request: Request) -> None:
    data = RequestEventData(request_id=request.id, status=request.status)
    queue_event(session, [request.customer_id], RequestUpdateEvent(data=data))
    queue_notification(session, RequestChange(request_id=request.id))


async def build_own_request(session: AsyncSession, request: Request) -> RequestDetail:
    (detail,) = await _build_own_requests(session, [request])
    return detail


async def _build_own_requests(
    session: AsyncSession, requests: Sequence[Request]
) -> list[RequestDetail]:
    rows = await session.execute(_SELECT_PROGRESS, {"request_ids": [item.id for item in requests]})
    progress_by_id = {row.id: row for row in rows}
    return [
        RequestDetail.from_object(
            request,
            job_id=progress_by_id[request.id].job_id,
            pending_offer_count=progress_by_id[request.id].pending_offer_count,
        )
        for request in requests
    ]
