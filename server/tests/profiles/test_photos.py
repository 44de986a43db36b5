import asyncio
from io import BytesIO
from random import Random

import pytest
from PIL import Image

from tests.support.images import create_camera_photo, create_image_bytes
from tests.support.own_user import upload_photo
from tests.support.storage import list_stored_files, patch_storage_to_fail
from wabi.core.images import MAX_IMAGE_BYTES
from wabi.profiles.photos import THUMBNAIL_SIDE


@pytest.fixture
async def photo_url(client, helper):
    return (await upload_photo(client, helper)).json()["profile"]["photoUrl"]


async def upload_and_download(client, user, content, url_field_name="photoUrl"):
    url = (await upload_photo(client, user, content)).json()["profile"][url_field_name]
    return (await client.get(url, headers=user.headers)).raise_for_status().content


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_serves_a_reduced_jpeg(client, helper, image_format):
    content = await upload_and_download(
        client, helper, create_image_bytes((1600, 1200), image_format)
    )

    image = Image.open(BytesIO(content))
    assert (image.format, image.size) == ("JPEG", (800, 600))


async def test_serves_the_photo_upright_and_without_metadata(client, helper):
    content = await upload_and_download(client, helper, create_camera_photo())

    image = Image.open(BytesIO(content))
    assert (image.size, dict(image.getexif())) == ((48, 64), {})


async def test_thumbnail_of_noise_is_at_most_10_kb(client, helper):
    samples = bytes(Random(0).choices([0, 255], k=3 * THUMBNAIL_SIDE**2))
    buffer = BytesIO()
    Image.frombytes("RGB", (THUMBNAIL_SIDE, THUMBNAIL_SIDE), samples).save(buffer, "PNG")

    content = await upload_and_download(client, helper, buffer.getvalue(), "thumbnailUrl")

    assert len(content) <= 10_000


@pytest.mark.parametrize(
    ("byte_count", "expected_code"),
    [(0, "invalid_image"), (100, "invalid_image"), (MAX_IMAGE_BYTES + 1, "image_too_large")],
)
async def test_refused_upload_keeps_the_photo(client, helper, photo_url, byte_count, expected_code):
    response = await upload_photo(client, helper, bytes(byte_count))

    assert response.json()["error"] == expected_code
    assert (await client.get(photo_url, headers=helper.headers)).status_code == 200


async def test_upload_requires_a_profile(client, factory):
    response = await upload_photo(client, await factory.create_user())

    assert (response.status_code, response.json()["error"]) == (403, "profile_required")


async def test_replacement_changes_the_url(client, helper, photo_url):
    response = await upload_photo(client, helper)

    assert response.json()["profile"]["photoUrl"] not in (photo_url, None)


async def test_parallel_replacements_leave_the_files_of_one_photo(client, settings, helper):
    await asyncio.gather(*(upload_photo(client, helper) for _ in range(4)))

    assert [path.name for path in list_stored_files(settings)] == ["full.jpg", "thumbnail.jpg"]


@pytest.mark.usefixtures("photo_url")
async def test_deletion_removes_the_url_and_the_files(client, settings, helper):
    response = await client.delete("/me/photo", headers=helper.headers)

    assert (response.json()["profile"]["photoUrl"], list_stored_files(settings)) == (None, [])


@pytest.mark.usefixtures("photo_url")
async def test_deletion_can_be_retried_after_a_storage_outage(client, settings, helper):
    with patch_storage_to_fail("rm"):
        await client.delete("/me/photo", headers=helper.headers)

    await client.delete("/me/photo", headers=helper.headers)

    assert list_stored_files(settings) == []


async def test_storage_outage_during_an_upload_keeps_the_photo(client, helper, photo_url):
    with patch_storage_to_fail("pipe_file"):
        response = await upload_photo(client, helper)

    assert response.status_code == 503
    assert (await client.get(photo_url, headers=helper.headers)).status_code == 200


async def test_missing_file_is_not_an_outage(client, factory):
    helper = await factory.create_helper(photo_path="photos/missing")

    response = await client.get(f"/users/{helper.id}/photo", headers=helper.headers)

    assert response.status_code == 404


async def test_only_the_viewer_may_cache_the_photo(client, helper, photo_url):
    response = await client.get(photo_url, headers=helper.headers)

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


@pytest.mark.parametrize(("verification", "expected_status"), [("verified", 200), ("pending", 404)])
async def test_serves_only_verified_viewers(
    client, factory, photo_url, verification, expected_status
):
    viewer = await factory.create_family(verification)

    response = await client.get(photo_url, headers=viewer.headers)

    assert response.status_code == expected_status


async def test_serves_an_unverified_user_the_own_photo(client, factory):
    family = await factory.create_family(verification="none")

    content = await upload_and_download(client, family, create_image_bytes())

    assert Image.open(BytesIO(content)).format == "JPEG"


async def test_block_hides_the_photo(client, factory, helper, photo_url):
    viewer = await factory.create_family()
    await factory.create_block(helper, viewer)

    response = await client.get(photo_url, headers=viewer.headers)

    assert response.status_code == 404


async def test_requires_a_token(client, photo_url):
    response = await client.get(photo_url)

    assert response.status_code == 401
