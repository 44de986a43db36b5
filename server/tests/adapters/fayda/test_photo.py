from base64 import b64encode

import pytest

from tests.fakes.fayda_records import build_cbeff_document, build_face_record
from wabi.adapters.fayda.photo import extract_photo, parse_face_record

IMAGE = b"encoded image"
RECORD = b64encode(build_face_record(IMAGE)).decode()


@pytest.mark.parametrize(("quality_count", "landmark_count"), [(0, 0), (1, 0), (3, 300)])
def test_image_follows_the_variable_length_blocks(quality_count, landmark_count):
    record = build_face_record(IMAGE, quality_count=quality_count, landmark_count=landmark_count)

    assert parse_face_record(record + b"trailing 3D data") == IMAGE


@pytest.mark.parametrize(
    "identity", [{"photo": RECORD}, {"face": RECORD}, {"Face": build_cbeff_document(RECORD)}]
)
def test_photo_is_found_under_each_key(identity):
    assert extract_photo(identity) == IMAGE


@pytest.mark.parametrize(
    "identity",
    [
        pytest.param({}, id="absent"),
        pytest.param({"photo": None}, id="null"),
        pytest.param({"photo": b64encode(IMAGE).decode()}, id="wrong signature"),
        pytest.param({"photo": RECORD[:40]}, id="truncated header"),
        pytest.param({"photo": RECORD[:-8]}, id="truncated image"),
        pytest.param({"Face": "<BIR>"}, id="malformed XML"),
        pytest.param({"Face": "<BIR/>"}, id="XML without a face"),
    ],
)
def test_missing_or_malformed_record_gives_no_photo(identity):
    assert extract_photo(identity) is None
