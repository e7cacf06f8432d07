"""Reverse geocoding and recent destinations."""

import math
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Double,
    Executable,
    SQLColumnExpression,
    and_,
    bindparam,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.distance import EARTH_RADIUS_KM
from trato.models.addresses import Address, AddressName
from trato.models.requests import Request
from trato.schemas.locations import Location

NEAREST_ADDRESS_RADIUS_KM = 0.3
RECENT_DESTINATION_COUNT = 5
RECENT_REQUEST_COUNT = 50

Degrees = SQLColumnExpression[float]


async def find_nearest_address(session: AsyncSession, lat: float, lng: float) -> Location | None:
    """Return the closest address, or None if none is within NEAREST_ADDRESS_RADIUS_KM."""
    result = await session.execute(_build_nearest_statement(), {"lat": lat, "lng": lng})
    row = result.first()
    if row is None:
        return None
    return Location(lat=row.lat, lng=row.lng, label=row.AddressName.format_label(row.number_text))


async def list_recent_destinations(session: AsyncSession, *, customer_id: UUID) -> list[Location]:
    """Return the distinct drop-offs of the customer's latest requests, newest first."""
    rows = await session.execute(
        select(Request.dropoff_lat, Request.dropoff_lng, Request.dropoff_label)
        .where(Request.customer_id == customer_id)
        .order_by(Request.created_at.desc(), Request.id.desc())
        .limit(RECENT_REQUEST_COUNT)
    )
    destinations: dict[str, Location] = {}
    for lat, lng, label in rows:
        destinations.setdefault(label, Location(lat=lat, lng=lng, label=label))
    return list(destinations.values())[:RECENT_DESTINATION_COUNT]


def build_squared_distance(lat: Degrees, lng: Degrees) -> ColumnElement[float]:
    """Return the squared planar distance from an Address to a point, in degrees of latitude."""
    lat_offset = Address.lat - lat
    lng_offset = (Address.lng - lng) * func.cosd(lat)
    return lat_offset * lat_offset + lng_offset * lng_offset


def build_radius_filter(lat: Degrees, lng: Degrees, radius_km: float) -> ColumnElement[bool]:
    """Return a filter for addresses within `radius_km`, with a bounding box for the index."""
    lat_radius = math.degrees(radius_km / EARTH_RADIUS_KM)
    # cos(radians(90)) is not exactly 0, unlike cosd(90), so the poles divide safely.
    lng_radius = lat_radius / func.cos(func.radians(lat))
    return and_(
        Address.lat.between(lat - lat_radius, lat + lat_radius),
        Address.lng.between(lng - lng_radius, lng + lng_radius),
        build_squared_distance(lat, lng) <= lat_radius**2,
    )


@cache
def _build_nearest_statement() -> Executable:
    lat, lng = bindparam("lat", type_=Double[float]()), bindparam("lng", type_=Double[float]())
    nearest = (
        select(Address)
        .where(build_radius_filter(lat, lng, NEAREST_ADDRESS_RADIUS_KM))
        .order_by(build_squared_distance(lat, lng), Address.id)
        .limit(1)
        .subquery()
    )
    return select(AddressName, nearest).join(nearest, nearest.c.street_id == AddressName.id)
