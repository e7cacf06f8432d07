import asyncio
import os
from contextlib import suppress
from pathlib import Path
from uuid import UUID

import structlog

from trato.errors import NotFoundError, StorageUnavailableError

logger = structlog.get_logger()


class FileStorage:
    """JPEG files in a directory that all workers share."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, file_id: UUID) -> Path:
        return self._directory / file_id.hex[:2] / f"{file_id}.jpg"

    async def stat_file(self, file_id: UUID) -> os.stat_result:
        """Return the status of a file, after checking that it can be read."""
        try:
            return await asyncio.to_thread(_open_and_stat, self.get_path(file_id))
        except FileNotFoundError:
            logger.error("stored_file_missing", file_id=str(file_id))
            raise NotFoundError(f"file id={file_id} is missing from the storage") from None
        except OSError as error:
            raise StorageUnavailableError(f"reading the file failed: {error.strerror}") from error

    async def write_file(self, file_id: UUID, content: bytes) -> None:
        try:
            await asyncio.to_thread(_write_and_sync, self.get_path(file_id), content)
        except OSError as error:
            with suppress(OSError):
                await self.delete_file(file_id)
            raise StorageUnavailableError(f"writing the file failed: {error.strerror}") from error

    async def delete_file(self, file_id: UUID) -> None:
        await asyncio.to_thread(self.get_path(file_id).unlink, missing_ok=True)


def _open_and_stat(path: Path) -> os.stat_result:
    with path.open("rb") as file:
        return os.fstat(file.fileno())


def _write_and_sync(path: Path, content: bytes) -> None:
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
