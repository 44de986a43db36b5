from io import BytesIO

from PIL import ExifTags, Image


def create_image_bytes(size=(64, 48), image_format="JPEG", *, mode="RGB", **save_options):
    buffer = BytesIO()
    Image.new(mode, size, "white").save(buffer, image_format, **save_options)
    return buffer.getvalue()


def create_camera_photo(image_format="JPEG"):
    """Return 64 x 48 pixels with a GPS position, a comment, and an orientation of 90 degrees."""
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Tecno"})
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (9.0, 1.0, 2.0)}
    return create_image_bytes((64, 48), image_format, exif=exif, comment="Taken at home")


BLANK_IMAGE = create_image_bytes()
