from pathlib import Path
from unittest.mock import patch

from fsspec.implementations.dirfs import DirFileSystem


def list_stored_files(settings, directory=""):
    paths = Path(settings.storage_url, directory).rglob("*")
    return sorted(path for path in paths if path.is_file())


def patch_storage_to_fail(method_name):
    return patch.object(DirFileSystem, method_name, side_effect=ConnectionError)
