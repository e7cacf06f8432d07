from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.factories.files import build_image, post_file, upload_image
from tests.support.database import count_rows
from tests.support.responses import get_body, get_error
from trato.gateways.file_storage import FileStorage
from trato.models.files import File

REFUSED_UPLOADS = {
    "empty": (b"", (422, "invalid_image")),
    "text": (b"<svg></svg>", (422, "invalid_image")),
    "gif": (build_image(image_format="GIF"), (422, "invalid_image")),
    "truncated": (build_image(size=(800, 600))[:2000], (422, "invalid_image")),
    "too many bytes": (bytes(15 * 1024 * 1024 + 1), (413, "too_large")),
    "too many pixels": (
        build_image(size=(8000, 7501), image_format="PNG", mode="1"),
        (413, "too_large"),
    ),
}


async def store_and_download(client, content):
    url = get_body(await post_file(client, content))["url"]
    return Image.open(BytesIO((await client.get(url)).content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_upload_is_stored_as_jpeg(customer, image_format):
    image = await store_and_download(customer, build_image(image_format=image_format))

    assert image.format == "JPEG"


async def test_upload_is_rotated_upright(customer):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = await store_and_download(customer, build_image(size=(40, 30), exif=exif))

    assert image.size == (30, 40)


async def test_upload_loses_its_gps_data(customer):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (34.0, 54.0, 28.0)}

    image = await store_and_download(customer, build_image(exif=exif))

    assert dict(image.getexif()) == {}


@pytest.mark.parametrize(("content", "expected"), REFUSED_UPLOADS.values(), ids=REFUSED_UPLOADS)
async def test_unusable_upload_is_refused_and_not_stored(customer, context, content, expected):
    file_count = await count_rows(context, File)

    assert get_error(await post_file(customer, content)) == expected
    assert await count_rows(context, File) == file_count


async def test_upload_101_in_an_hour_is_refused(customer):
    for _ in range(100):
        await upload_image(customer, "chat")

    assert get_error(await post_file(customer, build_image())) == (429, "rate_limited")


async def test_unwritable_storage_returns_503(customer, replace_gateways, tmp_path):
    (tmp_path / "regular-file").touch()
    replace_gateways(file_storage=FileStorage(tmp_path / "regular-file"))

    assert get_error(await post_file(customer, build_image())) == (503, "storage_unavailable")


@pytest.mark.parametrize(
    ("purpose", "expected_status"),
    [
        ("profile", 200),
        ("vehicle", 200),
        ("document", 404),
        ("shipment", 404),
        ("chat", 404),
        ("proof", 404),
    ],
)
async def test_unrelated_user_reads_only_profile_and_vehicle_photos(
    customer, provider, purpose, expected_status
):
    url = await upload_image(provider, purpose)

    assert (await customer.get(url)).status_code == expected_status
