"""Collection of the streets and named points that an import encounters."""

from collections import Counter
from dataclasses import dataclass
from itertools import count

from trato.domain.address_labels import format_address
from trato.domain.address_ranking import (
    LANDMARK_PROMINENCE,
    POINT_PROMINENCE,
    calculate_street_prominence,
)
from trato.domain.address_words import normalize_name, split_words
from trato.gateways.address_records import AddressRecord, PointRecord
from trato.models.addresses import AddressName


@dataclass
class Street:
    id: int
    first_record: AddressRecord
    address_count: int = 0


class NameCollector:
    """Holds one entry per street and point, so memory does not grow with the address count."""

    def __init__(self, *, first_id: int, is_number_first: bool) -> None:
        self._ids = count(first_id)
        self._is_number_first = is_number_first
        self._streets: dict[tuple[str, str], Street] = {}
        self._points: list[AddressName] = []

    def add_address(self, record: AddressRecord) -> int:
        """Count `record` on its street, and return the street's id."""
        key = (normalize_name(record.street), normalize_name(record.city))
        if key not in self._streets:
            self._streets[key] = Street(next(self._ids), record)
        street = self._streets[key]
        street.address_count += len(record.numbers)
        return street.id

    def add_point(self, record: PointRecord) -> None:
        address = format_address(
            record.street, record.number_text, is_number_first=self._is_number_first
        )
        self._points.append(
            AddressName(
                id=next(self._ids),
                title=record.name,
                detail=address if record.street else "",
                is_street=False,
                is_number_first=self._is_number_first,
                words=split_words(record.name),
                context_words=split_words(f"{address} {record.city}"),
                prominence=LANDMARK_PROMINENCE if record.is_landmark else POINT_PROMINENCE,
                lat=record.lat,
                lng=record.lng,
            )
        )

    def build_names(self) -> list[AddressName]:
        address_counts: Counter[str] = Counter()
        for (_, city), street in self._streets.items():
            address_counts[city] += street.address_count
        main_city = max(address_counts, key=lambda city: address_counts[city], default="")
        streets = [
            self._build_street_name(street, is_in_main_city=city == main_city)
            for (_, city), street in self._streets.items()
        ]
        return streets + self._points

    def _build_street_name(self, street: Street, *, is_in_main_city: bool) -> AddressName:
        record = street.first_record
        return AddressName(
            id=street.id,
            title=record.street,
            detail="" if is_in_main_city else record.city,
            is_street=True,
            is_number_first=self._is_number_first,
            words=split_words(record.street),
            context_words=split_words(record.city),
            prominence=calculate_street_prominence(street.address_count),
            lat=record.lat,
            lng=record.lng,
        )
