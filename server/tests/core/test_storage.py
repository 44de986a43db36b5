import pytest

from wabi.core.storage import FileStorage


@pytest.mark.parametrize(
    ("path", "expected_names"),
    [
        ("a/b/deep.jpg", {"a", "b", "ab", "other.jpg"}),
        ("a", {"ab", "other.jpg"}),
        ("missing", {"a", "b", "deep.jpg", "ab", "other.jpg"}),
    ],
)
async def test_delete_path_removes_only_that_path(tmp_path, path, expected_names):
    storage = FileStorage(str(tmp_path))
    await storage.write_file("a/b/deep.jpg", b"1")
    await storage.write_file("ab/other.jpg", b"2")

    await storage.delete_path(path)

    assert list_names(tmp_path) == expected_names


def list_names(directory):
    return {entry.name for entry in directory.rglob("*")}
