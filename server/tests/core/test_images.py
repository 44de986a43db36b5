from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.images import create_image_bytes
from wabi.core.errors import ContentTooLargeError, InvalidInputError
from wabi.core.images import MAX_IMAGE_BYTES, decode_image, encode_jpeg


def reencode_image(content):
    image = decode_image(content, field_name="photo", max_side=100)
    return Image.open(BytesIO(encode_jpeg(image, quality=80)))


@pytest.fixture
def rotated_photo_with_gps():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (9.0, 1.0, 2.0)}
    return create_image_bytes((64, 48), exif=exif, comment="Taken at home")


def test_applies_the_exif_orientation(rotated_photo_with_gps):
    assert reencode_image(rotated_photo_with_gps).size == (48, 64)


def test_applies_the_orientation_despite_a_damaged_gps_tag(rotated_photo_with_gps):
    rational_latitude_tag, undefined_latitude_tag = b"\0\2\0\5", b"\0\2\0\7"
    content = rotated_photo_with_gps.replace(rational_latitude_tag, undefined_latitude_tag)

    assert reencode_image(content).size == (48, 64)


def test_removes_metadata(rotated_photo_with_gps):
    assert {"exif", "comment"}.isdisjoint(reencode_image(rotated_photo_with_gps).info)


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


def test_refuses_too_many_bytes():
    with pytest.raises(ContentTooLargeError):
        reencode_image(bytes(MAX_IMAGE_BYTES + 1))


def test_refuses_too_many_pixels():
    with pytest.raises(ContentTooLargeError):
        reencode_image(create_image_bytes((8001, 8000), "PNG", mode="1"))
