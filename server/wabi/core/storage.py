import asyncio
import logging
import posixpath
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from fsspec import url_to_fs
from fsspec.implementations.dirfs import DirFileSystem

from wabi.core.error_codes import ErrorCode
from wabi.core.errors import UnavailableError

logger = logging.getLogger(__name__)


class StorageUnavailableError(UnavailableError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, "The file storage is unavailable")


class FileStorage:
    """Files below `STORAGE_URL`: a directory, or a bucket such as `s3://wabi`."""

    def __init__(self, storage_url: str) -> None:
        self._storage_url = storage_url

    async def write_file(self, path: str, content: bytes) -> None:
        with self._open_file_system() as file_system:
            await asyncio.to_thread(file_system.makedirs, posixpath.dirname(path), exist_ok=True)
            await asyncio.to_thread(file_system.pipe_file, path, content)

    async def read_file(self, path: str) -> bytes:
        """Raise `FileNotFoundError` for a missing file, which is not an outage."""
        with self._open_file_system() as file_system, suppress(FileNotFoundError):
            content: bytes = await asyncio.to_thread(file_system.cat_file, path)
            return content
        raise FileNotFoundError(path)

    async def list_files(self, path: str) -> list[str]:
        """Return the path of every file at or below `path`."""
        with self._open_file_system() as file_system:
            file_paths: list[str] = await asyncio.to_thread(file_system.find, path)
            return file_paths

    async def delete_path(self, path: str) -> None:
        """Delete a file, or a directory with its content. A missing `path` is no error."""
        # Files first: an S3 store with real directories refuses to delete one that is not empty.
        for entry_path in [*await self.list_files(path), path]:
            with self._open_file_system() as file_system, suppress(FileNotFoundError):
                await asyncio.to_thread(file_system.rm, entry_path, recursive=True)

    @contextmanager
    def _open_file_system(self) -> Iterator[DirFileSystem]:
        try:
            # fsspec caches an instance per process. A stored one would break in a forked worker.
            file_system, root_path = url_to_fs(self._storage_url, use_listings_cache=False)
            yield DirFileSystem(root_path, file_system)
        # botocore's errors share no narrower base class with `OSError`.
        except Exception as error:
            logger.error("The file storage is unavailable: %s", error)
            raise StorageUnavailableError from error
