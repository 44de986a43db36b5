from io import BytesIO

from PIL import Image


def create_image_bytes(size=(64, 48), image_format="JPEG", *, mode="RGB", **save_options):
    buffer = BytesIO()
    Image.new(mode, size, "white").save(buffer, image_format, **save_options)
    return buffer.getvalue()
