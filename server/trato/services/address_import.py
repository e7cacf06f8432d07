"""Replacement of the address index from files."""

from collections import Counter, defaultdict
from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from operator import attrgetter
from pathlib import Path
from typing import cast

from psycopg import AsyncConnection, sql
from sqlalchemy import delete, exists, func, select, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.address_labels import NUMBER_FIRST_COUNTRIES
from trato.domain.address_words import build_index_keys, split_words
from trato.gateways.address_files import AddressFileError, read_address_file
from trato.gateways.address_records import AddressRecord, PointRecord, SkipReason
from trato.models.addresses import Address, AddressKey, AddressName
from trato.models.base import Base
from trato.services.address_names import NameCollector
from trato.services.addresses import find_nearest_address

PROGRESS_INTERVAL_ROWS = 50_000
# A file is rejected as damaged if more than this share of its rows is skipped.
MAX_SKIPPED_SHARE = 0.9
INDEX_MODELS = (Address, AddressName, AddressKey)
ADDRESS_COLUMNS = ("street_id", "number", "number_text", "lat", "lng")


@dataclass
class FileReport:
    path: Path
    row_count: int = 0
    skipped_counts: Counter[SkipReason] = field(default_factory=Counter)
    first_skipped_rows: dict[SkipReason, int] = field(default_factory=dict)

    @property
    def imported_count(self) -> int:
        return self.row_count - self.skipped_counts.total()

    def format_summary(self) -> str:
        lines = [f"{self.imported_count:,} of {self.row_count:,} rows are usable"]
        lines += [
            f"  {count:,} skipped, first at row {self.first_skipped_rows[reason]}: {reason}"
            for reason, count in self.skipped_counts.most_common()
        ]
        return "\n".join(lines)


ProgressCallback = Callable[[FileReport], None]


async def is_address_index_empty(session: AsyncSession) -> bool:
    return not await session.scalar(select(exists(AddressName)))


async def replace_address_index(
    session: AsyncSession,
    *,
    paths: Sequence[Path],
    country: str,
    on_progress: ProgressCallback = lambda report: None,
) -> list[FileReport]:
    """Replace the index with the content of `paths`, or raise AddressFileError.

    Other sessions read the old index until the caller commits.
    """
    # This lock mode queues a concurrent import and admits readers, which TRUNCATE would block.
    await session.execute(text(f"LOCK TABLE {AddressName.__tablename__} IN EXCLUSIVE MODE"))
    # Ids are not reused, so a search that spans the commit cannot mix two indexes.
    last_id = await session.scalar(select(func.max(AddressName.id))) or 0
    for model in INDEX_MODELS:
        await session.execute(delete(model))

    reports = [FileReport(path) for path in paths]
    collector = NameCollector(
        first_id=last_id + 1, is_number_first=country in NUMBER_FIRST_COUNTRIES
    )
    for report in reports:
        rows = _read_address_rows(report, collector, on_progress)
        await _copy_rows(session, Address, ADDRESS_COLUMNS, rows)

    names = collector.build_names()
    name_columns = AddressName.__table__.columns.keys()
    await _copy_rows(session, AddressName, name_columns, map(attrgetter(*name_columns), names))
    await _copy_rows(session, AddressKey, ("key", "name_ids"), _group_ids_by_key(names).items())
    await _locate_streets(session)
    await _add_addresses_to_ambiguous_points(session)
    return reports


def _read_address_rows(
    report: FileReport, collector: NameCollector, on_progress: ProgressCallback
) -> Iterator[Sequence[object]]:
    """Yield the ADDRESS_COLUMNS of each house number, and update `report` and `collector`."""
    for row_number, row in read_address_file(report.path):
        match row:
            case AddressRecord():
                street_id = collector.add_address(row)
                for number_text, number in row.numbers.items():
                    yield street_id, number, number_text, row.lat, row.lng
            case PointRecord():
                collector.add_point(row)
            case SkipReason():
                report.skipped_counts[row] += 1
                report.first_skipped_rows.setdefault(row, row_number)
        report.row_count += 1
        if report.row_count % PROGRESS_INTERVAL_ROWS == 0:
            on_progress(report)
    if report.imported_count <= report.row_count * (1 - MAX_SKIPPED_SHARE):
        raise AddressFileError(report.path, report.format_summary())


async def _copy_rows(
    session: AsyncSession,
    model: type[Base],
    columns: Sequence[str],
    rows: Iterable[Sequence[object]],
) -> None:
    """Stream `rows` into a table with COPY, and refresh the planner's statistics."""
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    table = sql.Identifier(model.__tablename__)
    column_list = sql.SQL(", ").join(map(sql.Identifier, columns))
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(table, column_list)
    async with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            await copy.write_row(row)
    await connection.execute(sql.SQL("ANALYZE {}").format(table))


async def _add_addresses_to_ambiguous_points(session: AsyncSession) -> None:
    """Label the branches of a chain that have no address tags with their nearest address."""
    points = (await session.scalars(select(AddressName).where(~AddressName.is_street))).all()
    title_counts = Counter(point.title for point in points)
    for point in points:
        if point.detail or title_counts[point.title] == 1:
            continue
        if address := await find_nearest_address(session, point.lat, point.lng):
            point.detail = address.label
            point.context_words = point.context_words + split_words(address.label)


def _group_ids_by_key(names: Sequence[AddressName]) -> dict[str, list[int]]:
    name_ids = defaultdict(list)
    for name in names:
        for key in {key for word in name.words for key in build_index_keys(word)}:
            name_ids[key].append(name.id)
    return name_ids


async def _locate_streets(session: AsyncSession) -> None:
    """Move each street to the address with its median house number."""
    median_number = func.percentile_disc(0.5).within_group(Address.number).label("number")
    medians = select(Address.street_id, median_number).group_by(Address.street_id).subquery()
    await session.execute(
        update(AddressName)
        .where(
            AddressName.id == medians.c.street_id,
            Address.street_id == medians.c.street_id,
            Address.number == medians.c.number,
        )
        .values(lat=Address.lat, lng=Address.lng)
    )
