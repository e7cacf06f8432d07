import enum
from datetime import UTC, datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Computed,
    DateTime,
    Enum,
    ForeignKey,
    Index,
    MetaData,
    Text,
    literal_column,
    text,
)
from sqlalchemy.orm import DeclarativeBase, MappedColumn, mapped_column
from sqlalchemy.types import UserDefinedType

from trato.domain.distance import EARTH_RADIUS_KM

FILE_URL_PREFIX = "/files/"

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=lambda: datetime.now(UTC))]
Money = Annotated[int, mapped_column(BigInteger)]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id"))]
FileId = Annotated[UUID | None, mapped_column(ForeignKey("files.id", ondelete="SET NULL"))]


def build_enum_type(enum_class: type[enum.Enum]) -> Enum:
    """Store members as their values in a VARCHAR, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.Enum: build_enum_type(enum.Enum),
        enum.StrEnum: build_enum_type(enum.Enum),
    }


class Cube(UserDefinedType[str]):
    """The type of PostgreSQL's `cube` extension. `<->` is the Euclidean distance."""

    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "cube"


def build_position_column(lat_column: str, lng_column: str) -> MappedColumn[Any]:
    """Return a generated column with the Earth-centred 3D coordinates, in km, of a point.

    Up to 50 km, the Euclidean distance between two of them is within 1 m of the haversine.
    """
    lat, lng = f"radians({lat_column})", f"radians({lng_column})"
    unit_vector = (f"cos({lat}) * cos({lng})", f"cos({lat}) * sin({lng})", f"sin({lat})")
    coordinates = ", ".join(f"{EARTH_RADIUS_KM} * {component}" for component in unit_vector)
    expression = f"CASE WHEN {lat_column} IS NOT NULL THEN cube(ARRAY[{coordinates}]) END"
    return mapped_column(Cube, Computed(expression, persisted=True), deferred=True)


def build_partial_index(name: str, *columns: str, where: str, unique: bool = False) -> Index:
    return Index(name, *columns, unique=unique, postgresql_where=text(where))


def build_enum_literal(member: enum.StrEnum) -> ColumnElement[str]:
    """Return `member` as a SQL literal. A prepared plan cannot use a partial index otherwise."""
    return literal_column(f"'{member}'")


def build_file_url(file_id: UUID | None) -> str | None:
    return f"{FILE_URL_PREFIX}{file_id}" if file_id else None
