import gzip
import json

import pytest

from tests.factories.addresses import build_address, build_feature, build_named_point
from trato.gateways.address_files import AddressFileError, read_address_file
from trato.gateways.address_records import AddressRecord, SkipReason

HEADER = "LON,LAT,NUMBER,STREET"
ROW = "-56.2011,-34.9078,1407,Yaguarón"
FEATURE = build_address("Yaguarón", "1407", city=None)
COLLECTION = {"type": "FeatureCollection", "features": [FEATURE]}
RECORD = AddressRecord(-34.9078, -56.2011, street="Yaguarón", city="", numbers={"1407": 1407})

EQUIVALENT_FILES = {
    "plain": f"{HEADER}\n{ROW}",
    "bom_and_crlf": f"\ufeff{HEADER}\r\n{ROW}\r\n",
    "lower_case_header": f"lon, Lat ,number,street\n{ROW}",
    "other_column_order": "STREET,ID,NUMBER,LAT,LON\nYaguarón,7,1407,-34.9078,-56.2011",
    "empty_rows": f"\n{HEADER}\n\n,,,\n{ROW}\n,,,\n",
    "title_row": f"Addresses of Montevideo,,,\n{HEADER}\n{ROW}",
    "tabs": f"{HEADER}\n{ROW}".replace(",", "\t"),
    "semicolons_and_decimal_commas": "LON;LAT;NUMBER;STREET\n-56,2011;-34,9078;1407;Yaguarón",
    "quoted_decimal_commas": f'{HEADER}\n"-56,2011","-34,9078",1407,Yaguarón',
    "formatted_number": f'{HEADER}\n-56.2011,-34.9078,"1,407.00",Yaguarón',
    "upper_case_street": f"{HEADER}\n{ROW.upper()}",
    "feature_lines": f"\n{json.dumps(FEATURE)}\n\n",
    "collection": json.dumps(COLLECTION),
    "indented_collection": json.dumps(COLLECTION, indent=2),
    "osm_tags": json.dumps(build_feature({"addr:street": "Yaguarón", "addr:housenumber": 1407})),
}


@pytest.fixture
def read_rows(tmp_path):
    def read_content(content, *, file_name="addresses"):
        path = tmp_path / file_name
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return [row for _, row in read_address_file(path)]

    return read_content


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
def test_equivalent_files_give_the_same_record(read_rows, variant):
    assert read_rows(EQUIVALENT_FILES[variant]) == [RECORD]


def test_gzipped_file_is_decompressed(read_rows):
    content = gzip.compress(EQUIVALENT_FILES["plain"].encode())

    assert read_rows(content, file_name="addresses.csv.gz") == [RECORD]


@pytest.mark.parametrize(
    ("number_text", "expected"),
    [
        ("1354,1356, 1356 BIS", {"1354": 1354, "1356": 1356, "1356 BIS": 1356}),
        ("98,100", {"98": 98, "100": 100}),
        ("4773;4775", {"4773": 4773, "4775": 4775}),
        ("37-12", {"37-12": 37}),
    ],
)
def test_number_cell_is_a_list(read_rows, number_text, expected):
    (record,) = read_rows(json.dumps(build_address("Yaguarón", number_text)))

    assert record.numbers == expected


def test_characters_that_postgresql_rejects_become_spaces(read_rows):
    (record,) = read_rows(json.dumps(build_named_point("Teatro\x00\ud800Solís")))

    assert record.name == "Teatro Solís"


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("-56.2,-34.9,1407,", SkipReason.NO_STREET),
        ("-56.2,-34.9,1407,--", SkipReason.NO_STREET),
        ("-56.2,-34.9", SkipReason.NO_STREET),
        ("-56.2,-34.9,S/N,Yi", SkipReason.NO_NUMBER),
        ("-56.2,-34.9,0,Yi", SkipReason.NO_NUMBER),
        ("-56.2,-34.9,99999999999,Yi", SkipReason.NO_NUMBER),
        (",,1407,Yi", SkipReason.NO_COORDINATES),
        ("0,0,1407,Yi", SkipReason.NO_COORDINATES),
        ("nan,-34.9,1407,Yi", SkipReason.INVALID_COORDINATES),
        ("574000,6137000,1407,Yi", SkipReason.INVALID_COORDINATES),
        ("-56.201.100,-34.907.800,1407,Yi", SkipReason.INVALID_COORDINATES),
        ("-56,2,-34,9,1407,Yi", SkipReason.EXTRA_CELLS),
    ],
)
def test_unusable_csv_row_gives_its_reason(read_rows, row, expected):
    assert read_rows(f"{HEADER}\n{row}") == [expected]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ('{"type": "Feat', SkipReason.INVALID_JSON),
        ("[]", SkipReason.NOT_A_POINT),
        (json.dumps({**FEATURE, "geometry": None}), SkipReason.NOT_A_POINT),
        (json.dumps(build_feature({"amenity": "bench"})), SkipReason.NO_STREET),
    ],
)
def test_unusable_geojson_line_gives_its_reason(read_rows, line, expected):
    assert read_rows(f"{json.dumps(FEATURE)}\n{line}") == [RECORD, expected]


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        ("", "the file is empty"),
        ("LON,LAT,NUMBER,CALLE", "no CSV header with STREET"),
        (f"{HEADER},LAT", "repeats LAT"),
        (f'{HEADER}\n{ROW}\n"{ROW}\n{ROW}', "invalid CSV quoting on line 3"),
        (f"{HEADER}\n{ROW}".encode("cp1252"), "not UTF-8"),
        ('{"features": [', "invalid JSON"),
        ('{"features": null}', 'no "features" array'),
    ],
)
def test_unreadable_file_names_the_cause(read_rows, content, expected_cause):
    with pytest.raises(AddressFileError, match=expected_cause):
        read_rows(content)


def test_truncated_download_names_the_cause(read_rows):
    content = gzip.compress(EQUIVALENT_FILES["plain"].encode())[:-10]

    with pytest.raises(AddressFileError, match="truncated gzip"):
        read_rows(content, file_name="addresses.csv.gz")
