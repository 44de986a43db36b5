import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.images import create_camera_photo
from wabi.core.errors import ApiError
from wabi.core.images import decode_image, encode_jpeg

VALID_IMAGES = [create_camera_photo(name) for name in ("JPEG", "PNG", "WEBP")]


@st.composite
def corrupt_image(draw):
    content = bytearray(draw(st.sampled_from(VALID_IMAGES)))
    edits = st.dictionaries(st.integers(0, len(content) - 1), st.integers(0, 255), max_size=3)
    for index, value in draw(edits).items():
        content[index] = value
    return bytes(content)


# Pillow warns about each kind of damage that it can read past.
@pytest.mark.filterwarnings("ignore:::PIL")
@given(corrupt_image())
def test_corrupt_image_is_reencoded_or_refused(content):
    try:
        image = decode_image(content, field_name="photo", max_side=32)
    except ApiError:
        return

    assert b"Exif" not in encode_jpeg(image, quality=80)
