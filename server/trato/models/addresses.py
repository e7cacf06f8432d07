"""The address index. An import replaces all three tables in one transaction."""

from sqlalchemy import BigInteger, Index, Integer, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from trato.domain.address_labels import build_label, format_address
from trato.domain.address_words import normalize_name
from trato.models.base import Base


class AddressName(Base):
    """A street or a named point."""

    __tablename__ = "address_names"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    title: Mapped[str]
    # A point's address, or a street's city when it is not the main city of the index.
    detail: Mapped[str]
    is_street: Mapped[bool]
    is_number_first: Mapped[bool]
    words: Mapped[list[str]] = mapped_column(ARRAY(Text))
    context_words: Mapped[list[str]] = mapped_column(ARRAY(Text))
    prominence: Mapped[float]
    # A street is located at its median house number.
    lat: Mapped[float]
    lng: Mapped[float]

    @property
    def normalized_label(self) -> str:
        return normalize_name(self.format_label())

    def format_label(self, number_text: str = "") -> str:
        address = format_address(self.title, number_text, is_number_first=self.is_number_first)
        return build_label(address, self.detail)


class AddressKey(Base):
    """The inverted index from a word, prefix or typo key to the names that have it."""

    __tablename__ = "address_keys"

    key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    name_ids: Mapped[list[int]] = mapped_column(ARRAY(Integer))


class Address(Base):
    """One house number on a street."""

    __tablename__ = "addresses"
    # Spatial queries here cover a few hundred metres, for which B-trees suffice. A GiST index
    # on a cube position makes the import over ten times slower.
    __table_args__ = (
        Index(None, "street_id", "number"),
        Index(None, "street_id", "lat", "lng"),
        Index(None, "lat", "lng"),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    # An AddressName id. It has no foreign key, because addresses are copied before their streets.
    street_id: Mapped[int]
    number: Mapped[int]
    # The number as it is written, such as "1356 BIS".
    number_text: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
