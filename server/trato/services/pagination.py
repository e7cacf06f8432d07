"""Keyset pagination, whose cost does not depend on the depth of the page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from functools import lru_cache
from typing import Any, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from trato.errors import InvalidInputError
from trato.schemas.base import Timestamp
from trato.schemas.pagination import PageQuery

RecordT = TypeVar("RecordT")
KeyT = TypeVar("KeyT")
SortKey = tuple[InstrumentedAttribute[datetime | None], InstrumentedAttribute[UUID]]

_time_key_adapter = TypeAdapter(tuple[Timestamp, UUID])


def encode_cursor(key: object) -> str:
    return urlsafe_b64encode(to_json(key)).decode()


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError(f"cursor={cursor!r} is not a nextCursor of this list") from None


async def fetch_page(
    session: AsyncSession,
    statement: Select[RecordT],
    query: PageQuery,
    *,
    sort_key: SortKey,
    oldest_first: bool = False,
    **parameters: object,
) -> tuple[Sequence[RecordT], str | None]:
    """Return one page of `statement`, newest first by default, and the next page's cursor.

    A frequent caller passes a constant `statement` with `parameters`, which saves building it.
    """
    parameters["limit"] = query.limit + 1
    if query.cursor:
        last_time, last_id = decode_cursor(query.cursor, _time_key_adapter)
        parameters |= {"last_time": last_time, "last_id": last_id}
    page_statement = _build_page_statement(
        statement, sort_key, oldest_first=oldest_first, has_cursor=bool(query.cursor)
    )
    records = (await session.scalars(page_statement, parameters)).all()
    if len(records) <= query.limit:
        return records, None
    page = records[: query.limit]
    return page, encode_cursor(get_sort_values(page[-1], sort_key))


def get_sort_values(record: object, sort_key: SortKey) -> list[Any]:
    return [getattr(record, column.key) for column in sort_key]


@lru_cache
def _build_page_statement(
    statement: Select[Any], sort_key: SortKey, *, oldest_first: bool, has_cursor: bool
) -> Select[Any]:
    if has_cursor:
        key, last_key = tuple_(*sort_key), tuple_(bindparam("last_time"), bindparam("last_id"))
        statement = statement.where(key > last_key if oldest_first else key < last_key)
    order = [column.asc() if oldest_first else column.desc() for column in sort_key]
    return statement.order_by(*order).limit(bindparam("limit"))
