from datetime import timedelta
from uuid import uuid4

import pytest
from PIL import Image

from tests.support.images import create_camera_photo
from wabi.verification.export import export_images
from wabi.verification.retention import delete_expired_images


@pytest.fixture
async def verification_id(applicant, sql):
    await applicant.complete_attempt(selfie=create_camera_photo())
    return sql.execute("SELECT id FROM verifications").fetchone().id


async def test_writes_every_image(settings, verification_id, tmp_path):
    paths = await export_images(
        settings, verification_id=verification_id, output_directory=tmp_path
    )

    frame_names = [f"liveness-frame-{index}" for index in range(3)]
    assert [path.stem for path in paths] == ["id-photo", "selfie", *frame_names]


async def test_image_is_upright_and_without_metadata(settings, verification_id, tmp_path):
    await export_images(settings, verification_id=verification_id, output_directory=tmp_path)

    with Image.open(tmp_path / str(verification_id) / "selfie.jpg") as selfie:
        assert (selfie.size, dict(selfie.getexif())) == ((48, 64), {})


async def test_names_an_unknown_verification(settings, tmp_path):
    with pytest.raises(LookupError, match="does not exist"):
        await export_images(settings, verification_id=uuid4(), output_directory=tmp_path)


async def test_says_that_the_images_are_deleted(
    resources, settings, verification_id, tmp_path, advance_time
):
    advance_time(timedelta(days=31))
    await delete_expired_images(resources)

    with pytest.raises(LookupError, match="have been deleted"):
        await export_images(settings, verification_id=verification_id, output_directory=tmp_path)
