"""Requests as providers see them."""

from collections.abc import Collection
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import bindparam, false, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from trato.domain.enums import OfferStatus, RequestStatus, Role
from trato.errors import NotFoundError
from trato.models.accounts import USER_SUMMARY_COLUMNS, User
from trato.models.jobs import Job
from trato.models.offers import Offer
from trato.models.providers import ProviderProfile
from trato.models.requests import REQUEST_HAS_OPEN_STATUS, Request
from trato.realtime.notifications import UserMessage
from trato.schemas.events import RequestEventData
from trato.schemas.offers import OfferSummary
from trato.schemas.pagination import PageQuery
from trato.schemas.requests import RequestDetail, RequestPage
from trato.schemas.socket import RequestClosedEvent, RequestNewEvent
from trato.services.accounts import require_role
from trato.services.matching import IS_MATCH, IS_READABLE, PICKUP_DISTANCE_KM, REQUEST_IS_OPEN
from trato.services.pagination import decode_cursor, encode_cursor
from trato.settings import Region

_offset_adapter: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(ge=0, le=1_000_000)])

_LatestOffer = aliased(
    Offer,
    select(Offer)
    .where(Offer.request_id == Request.id, Offer.provider_id == ProviderProfile.user_id)
    .order_by(Offer.created_at.desc())
    .limit(1)
    .lateral(),
)
_SELECT_CARDS = (
    select(Request, PICKUP_DISTANCE_KM, _LatestOffer)
    .select_from(ProviderProfile)
    .options(joinedload(Request.customer).load_only(*USER_SUMMARY_COLUMNS))
    .where(ProviderProfile.user_id == bindparam("provider_id"))
)
# COALESCE makes the rule one opaque filter. The planner otherwise expects a single match, and sorts
# every open request instead of reading the GiST index nearest first.
_NEAREST_REQUESTS = (
    select(Request.id, PICKUP_DISTANCE_KM.label("distance_km"))
    .where(REQUEST_HAS_OPEN_STATUS, func.coalesce(REQUEST_IS_OPEN & IS_MATCH, false()))
    .order_by(PICKUP_DISTANCE_KM)
    .offset(bindparam("offset"))
    .limit(bindparam("limit"))
    .correlate(ProviderProfile)
    .lateral()
)
_SELECT_NEARBY_CARDS = (
    _SELECT_CARDS.join(_NEAREST_REQUESTS, true())
    .join(Request, Request.id == _NEAREST_REQUESTS.c.id)
    .outerjoin(_LatestOffer, true())
    .order_by(_NEAREST_REQUESTS.c.distance_km)
)
_SELECT_CARD = (
    _SELECT_CARDS.join(Request, Request.id == bindparam("request_id"))
    .outerjoin(_LatestOffer, true())
    .where(IS_READABLE)
)
_SELECT_MATCHING_PROVIDERS = (
    select(ProviderProfile.user_id, PICKUP_DISTANCE_KM)
    .join_from(Request, ProviderProfile, true())
    .where(Request.id == bindparam("request_id"), IS_MATCH)
)
# Oldest first, so that a dictionary built from the rows keeps the latest offer.
_SELECT_OFFERS = (
    select(Offer).where(Offer.request_id == bindparam("request_id")).order_by(Offer.created_at)
)


async def list_nearby_requests(
    session: AsyncSession, *, user: User, query: PageQuery, region: Region
) -> RequestPage:
    """Return the open requests that match the caller, nearest pickup first."""
    require_role(user, Role.PROVIDER)
    offset = decode_cursor(query.cursor, _offset_adapter) if query.cursor else 0
    parameters = {"provider_id": user.id, "today": region.get_today()}
    result = await session.execute(
        _SELECT_NEARBY_CARDS, {**parameters, "offset": offset, "limit": query.limit + 1}
    )
    rows = result.all()
    return RequestPage(
        items=[_build_card(*row) for row in rows[: query.limit]],
        next_cursor=encode_cursor(offset + query.limit) if len(rows) > query.limit else None,
    )


async def get_request_for_provider(
    session: AsyncSession, *, user: User, request_id: UUID, region: Region
) -> RequestDetail:
    """Return a request that matches the caller, or holds their pending or accepted offer."""
    parameters = {"provider_id": user.id, "request_id": request_id, "today": region.get_today()}
    row = (await session.execute(_SELECT_CARD, parameters)).first()
    if row is None:
        raise NotFoundError(f"request id={request_id} not found")
    request, distance_km, offer = row
    card = _build_card(request, distance_km, offer)
    if offer and offer.status is OfferStatus.ACCEPTED:
        card.recipient_name = request.recipient_name
        card.job_id = await session.scalar(select(Job.id).where(Job.request_id == request_id))
    return card


async def build_request_messages(
    session: AsyncSession, request_id: UUID, connected_user_ids: Collection[UUID], *, region: Region
) -> list[UserMessage]:
    """Return `request.new` or `request.closed` for each connected provider that matches."""
    rows = await session.execute(
        _SELECT_MATCHING_PROVIDERS, {"request_id": request_id, "today": region.get_today()}
    )
    distances = {user_id: distance for user_id, distance in rows if user_id in connected_user_ids}
    if not distances:
        return []

    request = await session.get_one(Request, request_id, options=[joinedload(Request.customer)])
    if request.effective_status is not RequestStatus.OPEN:
        data = RequestEventData(request_id=request_id, status=request.effective_status)
        text = RequestClosedEvent(data=data).model_dump_json()
        return [UserMessage(user_id=user_id, text=text) for user_id in distances]

    offers = await session.scalars(_SELECT_OFFERS, {"request_id": request_id})
    offers_by_provider_id = {offer.provider_id: offer for offer in offers}
    card = _build_card(request, distance_km=None, offer=None)
    messages = []
    for user_id, distance_km in distances.items():
        _personalize_card(card, distance_km, offers_by_provider_id.get(user_id))
        text = RequestNewEvent(data=card).model_dump_json()
        messages.append(UserMessage(user_id=user_id, text=text))
    return messages


def _build_card(request: Request, distance_km: float | None, offer: Offer | None) -> RequestDetail:
    card = RequestDetail.from_object(request, recipient_name=None)
    _personalize_card(card, distance_km, offer)
    return card


def _personalize_card(card: RequestDetail, distance_km: float | None, offer: Offer | None) -> None:
    card.pickup_distance_km = None if distance_km is None else round(distance_km, 2)
    card.my_offer = OfferSummary.model_validate(offer) if offer else None
