"""Face photos for tests. A test that asks for one is skipped where it cannot run."""

import os
from io import BytesIO
from pathlib import Path

import pytest
from PIL import Image

from dev.face_fixtures import read_submission
from wabi.core.images import encode_jpeg


def skip_without_face_libraries():
    pytest.importorskip("wabi.adapters.face_checks.analyzer", reason="needs the face-checks extra")


def load_sample_image(name):
    """Return one of the public-domain photos that ship with scikit-image."""
    skip_without_face_libraries()
    return Image.fromarray(getattr(pytest.importorskip("skimage.data"), name)())


def get_fixture_directory():
    skip_without_face_libraries()
    if not (directory := os.environ.get("FACE_FIXTURE_DIRECTORY")):
        pytest.skip("FACE_FIXTURE_DIRECTORY is not set")
    return Path(directory)


def read_face_fixture(name):
    return (get_fixture_directory() / f"{name}.jpg").read_bytes()


def read_genuine_submission(person, turn_direction="right"):
    return read_submission(get_fixture_directory(), person, turn_direction)


def transform_jpeg(jpeg, transform):
    return encode_jpeg(transform(Image.open(BytesIO(jpeg))), quality=90)
