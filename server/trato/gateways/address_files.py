"""Readers for OpenAddresses CSV, line-delimited GeoJSON and GeoJSON collections."""

import csv
import gzip
import json
import zlib
from collections.abc import Iterator
from itertools import islice
from pathlib import Path
from typing import TextIO

from trato.gateways.address_records import ParsedRow, SkipReason, parse_row

REQUIRED_COLUMNS = ("lon", "lat", "number", "street")
CSV_DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 20

# A line number, or a feature's position in a collection, with the content found there.
NumberedRow = tuple[int, ParsedRow]


class AddressFileError(Exception):
    def __init__(self, path: Path, cause: str) -> None:
        super().__init__(f"{path}: {cause}")


def read_address_file(path: Path) -> Iterator[NumberedRow]:
    """Yield the rows of `path`. Only a GeoJSON collection is loaded into memory."""
    open_file = gzip.open if path.suffix.lower() == ".gz" else open
    try:
        with open_file(path, "rt", encoding="utf-8-sig", newline="") as file:
            yield from _read_rows(file)
    except UnicodeDecodeError as error:
        cause = 'the text is not UTF-8; save it as "CSV UTF-8", or name it *.gz if it is gzipped'
        raise AddressFileError(path, cause) from error
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise AddressFileError(path, f"invalid or truncated gzip data: {error}") from error
    except json.JSONDecodeError as error:
        raise AddressFileError(path, f"invalid JSON: {error}") from error
    except (OSError, ValueError) as error:
        raise AddressFileError(path, str(error)) from error


def _read_rows(file: TextIO) -> Iterator[NumberedRow]:
    first_line = next((line.strip() for line in file if line.strip()), "")
    file.seek(0)
    if not first_line:
        raise ValueError("the file is empty")
    if not first_line.startswith("{"):
        return _read_csv(file)
    return _read_feature_lines(file) if _is_feature(first_line) else _read_collection(file)


def _read_csv(file: TextIO) -> Iterator[NumberedRow]:
    header_line_number, delimiter, columns = _read_csv_header(file)
    reader = csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=True)
    line_number = header_line_number
    try:
        for cells in reader:
            line_number = header_line_number + reader.line_num
            if not "".join(cells).strip():
                continue
            if len(cells) > len(columns):
                yield line_number, SkipReason.EXTRA_CELLS
            else:
                yield line_number, parse_row(dict(zip(columns, cells, strict=False)))
    except csv.Error as error:
        raise ValueError(f"invalid CSV quoting on line {line_number + 1}: {error}") from error


def _read_csv_header(file: TextIO) -> tuple[int, str, list[str]]:
    """Skip any title rows, and return the header's line number, delimiter and columns."""
    fewest_missing = list(REQUIRED_COLUMNS)
    for line_number, line in enumerate(islice(file, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in CSV_DELIMITERS:
            columns = [cell.replace('"', "").strip().lower() for cell in line.split(delimiter)]
            missing = [column for column in REQUIRED_COLUMNS if column not in columns]
            if missing:
                fewest_missing = min(fewest_missing, missing, key=len)
            elif repeated := [column for column in REQUIRED_COLUMNS if columns.count(column) > 1]:
                raise ValueError(f"the CSV header repeats {', '.join(repeated).upper()}")
            else:
                return line_number, delimiter, columns
    raise ValueError(
        f"found no GeoJSON object, and no CSV header with {', '.join(fewest_missing).upper()}"
    )


def _is_feature(line: str) -> bool:
    try:
        return "features" not in json.loads(line)
    except json.JSONDecodeError:
        return False


def _read_feature_lines(file: TextIO) -> Iterator[NumberedRow]:
    for line_number, line in enumerate(file, start=1):
        if not line.strip():
            continue
        try:
            yield line_number, _parse_feature(json.loads(line))
        except json.JSONDecodeError:
            yield line_number, SkipReason.INVALID_JSON


def _read_collection(file: TextIO) -> Iterator[NumberedRow]:
    features = json.load(file).get("features")
    if not isinstance(features, list):
        raise ValueError('the GeoJSON object has no "features" array')
    return enumerate(map(_parse_feature, features), start=1)


def _parse_feature(feature: object) -> ParsedRow:
    match feature:
        case {
            "geometry": {"type": "Point", "coordinates": [lng, lat, *_]},
            "properties": dict(properties),
        }:
            fields = {**properties, "lon": lng, "lat": lat}
            return parse_row(
                {key.lower(): str(value) for key, value in fields.items() if value is not None}
            )
        case _:
            return SkipReason.NOT_A_POINT
