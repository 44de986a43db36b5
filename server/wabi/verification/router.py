from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, File

from wabi.auth.dependencies import CurrentUserId
from wabi.core.body_limit import MAX_JSON_BYTES
from wabi.core.images import MAX_IMAGE_BYTES
from wabi.resources import AppResources
from wabi.verification import issuer_codes, status, submissions
from wabi.verification.schemas import (
    LIVENESS_FRAME_COUNT,
    IssuerCodeConfirmation,
    IssuerCodeRequest,
    VerificationStatus,
    VerificationSubmission,
)

MAX_SUBMISSION_BYTES = (2 + LIVENESS_FRAME_COUNT) * MAX_IMAGE_BYTES + MAX_JSON_BYTES

router = APIRouter(prefix="/verification", tags=["verification"])


@router.post("", status_code=HTTPStatus.CREATED, max_body_size=MAX_SUBMISSION_BYTES)
async def submit_verification(
    body: Annotated[VerificationSubmission, File()], resources: AppResources, user_id: CurrentUserId
) -> VerificationStatus:
    """Start an attempt. It replaces a submission that still awaits its issuer code."""
    return await submissions.submit_verification(resources, user_id=user_id, submission=body)


@router.get("/status")
async def get_verification_status(
    resources: AppResources, user_id: CurrentUserId
) -> VerificationStatus:
    return await status.get_status(resources, user_id=user_id)


@router.post("/request-issuer-code")
async def request_issuer_code(
    body: IssuerCodeRequest, resources: AppResources, user_id: CurrentUserId
) -> VerificationStatus:
    """Have the issuer send a new code for the submission that awaits one."""
    return await issuer_codes.request_code(resources, user_id=user_id, id_number=body.id_number)


@router.post("/confirm-issuer-code")
async def confirm_issuer_code(
    body: IssuerCodeConfirmation, resources: AppResources, user_id: CurrentUserId
) -> VerificationStatus:
    """`idNumber` is sent again because the server keeps only its hash."""
    return await issuer_codes.confirm_code(
        resources, user_id=user_id, id_number=body.id_number, code=body.code
    )
