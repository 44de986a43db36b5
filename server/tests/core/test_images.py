from io import BytesIO

import pytest
from PIL import Image

from tests.support.images import create_camera_photo, create_image_bytes
from wabi.core.errors import ContentTooLargeError, InvalidInputError
from wabi.core.images import MAX_IMAGE_BYTES, decode_image, encode_jpeg


def reencode_image(content):
    image = decode_image(content, field_name="photo", max_side=100)
    return Image.open(BytesIO(encode_jpeg(image, quality=80)))


def test_applies_the_exif_orientation():
    assert reencode_image(create_camera_photo()).size == (48, 64)


def test_applies_the_orientation_despite_a_damaged_gps_tag():
    rational_latitude_tag, undefined_latitude_tag = b"\0\2\0\5", b"\0\2\0\7"
    content = create_camera_photo().replace(rational_latitude_tag, undefined_latitude_tag)

    assert reencode_image(content).size == (48, 64)


def test_removes_metadata():
    assert {"exif", "comment"}.isdisjoint(reencode_image(create_camera_photo()).info)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_scales_an_accepted_format_down(image_format):
    assert reencode_image(create_image_bytes((400, 200), image_format)).size == (100, 50)


@pytest.mark.parametrize(
    "content",
    [b"", b"plain text", create_image_bytes(image_format="GIF"), create_image_bytes()[:-20]],
    ids=["empty", "text", "GIF", "truncated"],
)
def test_refuses_invalid_content(content):
    with pytest.raises(InvalidInputError, match="JPEG, PNG or WebP"):
        reencode_image(content)


@pytest.mark.parametrize("size", [(1, 3000), (3000, 1)])
def test_refuses_an_image_too_narrow_to_scale_down(size):
    with pytest.raises(InvalidInputError, match="aspect ratio"):
        reencode_image(create_image_bytes(size))


def test_refuses_too_many_bytes():
    with pytest.raises(ContentTooLargeError):
        reencode_image(bytes(MAX_IMAGE_BYTES + 1))


def test_refuses_too_many_pixels():
    with pytest.raises(ContentTooLargeError):
        reencode_image(create_image_bytes((8001, 8000), "PNG", mode="1"))
