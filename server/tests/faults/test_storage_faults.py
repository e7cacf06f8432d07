import errno
import os
from unittest.mock import patch
from uuid import UUID

import pytest

from tests.factories.files import build_image, post_file, upload_image
from tests.support.database import count_rows
from tests.support.responses import get_error
from trato.gateways.file_storage import FileStorage
from trato.models.files import File

# Starlette moves an upload from memory to a temporary file above 1 MB.
SPOOLED_UPLOAD_BYTES = 2 * 1024 * 1024


@pytest.fixture(autouse=True)
def storage(customer, replace_gateways, tmp_path):
    """A storage that is empty although `customer` has a photo."""
    storage = FileStorage(tmp_path)
    replace_gateways(file_storage=storage)
    return storage


def list_stored_files(directory):
    return list(directory.rglob("*.jpg"))


def simulate_full_disk(failing_function="os.fsync"):
    return patch(failing_function, side_effect=OSError(errno.ENOSPC, os.strerror(errno.ENOSPC)))


async def test_upload_to_a_full_disk_returns_503(customer):
    with simulate_full_disk():
        response = await post_file(customer, build_image())

    assert get_error(response) == (503, "storage_unavailable")


async def test_upload_to_a_full_temporary_directory_returns_503(customer):
    with simulate_full_disk("tempfile.TemporaryFile"):
        response = await post_file(customer, bytes(SPOOLED_UPLOAD_BYTES))

    assert get_error(response) == (503, "storage_unavailable")


async def test_upload_to_a_full_disk_leaves_no_row_and_no_file(customer, context, tmp_path):
    row_count = await count_rows(context, File)

    with simulate_full_disk():
        await post_file(customer, build_image())

    assert (await count_rows(context, File), list_stored_files(tmp_path)) == (row_count, [])


async def test_upload_succeeds_once_the_disk_has_space(customer):
    with simulate_full_disk():
        for _ in range(5):
            await post_file(customer, build_image())

    assert (await post_file(customer, build_image())).status_code == 201


async def test_file_missing_from_disk_returns_404(customer, storage):
    url = await upload_image(customer, "profile")

    await storage.delete_file(UUID(url.removeprefix("/files/")))

    assert get_error(await customer.get(url)) == (404, "not_found")


async def test_unreadable_file_returns_503(customer):
    url = await upload_image(customer, "profile")

    with patch("pathlib.Path.open", side_effect=OSError(errno.EIO, os.strerror(errno.EIO))):
        response = await customer.get(url)

    assert get_error(response) == (503, "storage_unavailable")
