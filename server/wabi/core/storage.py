import asyncio
import posixpath
from contextlib import suppress

from fsspec import url_to_fs
from fsspec.implementations.dirfs import DirFileSystem


class FileStorage:
    """Files below `STORAGE_URL`: a directory, or a bucket such as `s3://wabi`."""

    def __init__(self, storage_url: str) -> None:
        self._storage_url = storage_url

    async def write_file(self, path: str, content: bytes) -> None:
        file_system = self._get_file_system()
        await asyncio.to_thread(file_system.makedirs, posixpath.dirname(path), exist_ok=True)
        await asyncio.to_thread(file_system.pipe_file, path, content)

    async def read_file(self, path: str) -> bytes:
        content: bytes = await asyncio.to_thread(self._get_file_system().cat_file, path)
        return content

    async def delete_path(self, path: str) -> None:
        """Delete a file, or a directory with its content. A missing `path` is no error."""
        file_system = self._get_file_system()
        # Files first: an S3 store with real directories refuses to delete one that is not empty.
        for entry_path in [*await asyncio.to_thread(file_system.find, path), path]:
            with suppress(FileNotFoundError):
                await asyncio.to_thread(file_system.rm, entry_path, recursive=True)

    def _get_file_system(self) -> DirFileSystem:
        # fsspec caches an instance per process. A stored one would break in a forked worker.
        file_system, root_path = url_to_fs(self._storage_url, use_listings_cache=False)
        return DirFileSystem(root_path, file_system)
