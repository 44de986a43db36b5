from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response, UploadFile
from fastapi.exceptions import RequestValidationError
from pydantic import SkipValidation, ValidationError

from wabi.auth.dependencies import CurrentUser, CurrentUserId
from wabi.core.body_limit import MAX_JSON_BYTES
from wabi.core.images import MAX_IMAGE_BYTES, run_in_image_thread
from wabi.profiles import photos, service
from wabi.profiles.photos import PhotoFiles, PhotoSize
from wabi.profiles.schemas import FamilyProfileInput, HelperProfileInput, ProfileInput
from wabi.resources import AppResources, RequestSession
from wabi.users.models import Role
from wabi.users.schemas import OwnUser

router = APIRouter(tags=["profiles"])


class JpegResponse(Response):
    media_type = "image/jpeg"


async def parse_profile_input(
    body: SkipValidation[HelperProfileInput | FamilyProfileInput], user: CurrentUser
) -> ProfileInput:
    """Validate `body` for the caller's role. The union would report the errors of both roles."""
    input_class = HelperProfileInput if user.role == Role.HELPER else FamilyProfileInput
    try:
        return input_class.model_validate(body)
    except ValidationError as error:
        raise RequestValidationError(
            [{**details, "loc": ("body", *details["loc"])} for details in error.errors()]
        ) from error


@router.put("/me/profile")
async def save_profile(
    body: Annotated[ProfileInput, Depends(parse_profile_input)],
    session: RequestSession,
    user: CurrentUser,
) -> OwnUser:
    """Create or replace the profile of the caller's role."""
    return await service.save_profile(session, user=user, request=body)


async def encode_uploaded_photo(photo: UploadFile, _caller_id: CurrentUserId) -> PhotoFiles:
    """Runs for an authenticated caller only, and before `CurrentUser` takes a connection."""
    return await run_in_image_thread(lambda: photos.encode_photo_files(photo.file.read()))


@router.put("/me/photo", max_body_size=MAX_IMAGE_BYTES + MAX_JSON_BYTES)
async def save_photo(
    files: Annotated[PhotoFiles, Depends(encode_uploaded_photo)],
    session: RequestSession,
    resources: AppResources,
    user: CurrentUser,
) -> OwnUser:
    return await photos.save_photo(session, storage=resources.storage, user=user, files=files)


@router.delete("/me/photo")
async def delete_photo(
    session: RequestSession, resources: AppResources, user: CurrentUser
) -> OwnUser:
    return await photos.delete_photo(session, storage=resources.storage, user=user)


@router.get(
    "/users/{user_id}/photo",
    # With `JpegResponse` here, the refusals would be documented as images too.
    response_class=Response,
    responses={200: {"content": {JpegResponse.media_type: {}}}},
)
async def get_photo(
    user_id: UUID,
    session: RequestSession,
    resources: AppResources,
    user: CurrentUser,
    size: PhotoSize = PhotoSize.FULL,
    version: Annotated[str | None, Query(alias="v")] = None,
) -> JpegResponse:
    content = await photos.read_photo(
        session, storage=resources.storage, viewer=user, user_id=user_id, size=size
    )
    freshness = "max-age=31536000, immutable" if version else "no-cache"
    return JpegResponse(
        content, headers={"Cache-Control": f"private, {freshness}", "Vary": "Authorization"}
    )
