from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from wabi.auth.dependencies import CurrentUser
from wabi.core.pagination import Page
from wabi.resources import RequestSession
from wabi.safety import blocks, reports
from wabi.safety.schemas import BlockInput, BlockResponse, ReportInput, ReportResponse

router = APIRouter(tags=["safety"])


@router.post("/reports", status_code=HTTPStatus.CREATED)
async def create_report(
    body: ReportInput, session: RequestSession, user: CurrentUser
) -> ReportResponse:
    return await reports.create_report(session, reporter=user, request=body)


@router.get("/reports")
async def list_reports(
    session: RequestSession, user: CurrentUser, cursor: str | None = None
) -> Page[ReportResponse]:
    """List the reports that the caller has made."""
    return await reports.list_reports(session, reporter=user, cursor=cursor)


@router.post("/blocks", status_code=HTTPStatus.CREATED)
async def block_user(body: BlockInput, session: RequestSession, user: CurrentUser) -> BlockResponse:
    """Block a user and close the pair's open connection. A repeat returns the same block."""
    return await blocks.block_user(session, blocker=user, blocked_id=body.blocked_id)


@router.get("/blocks")
async def list_blocks(
    session: RequestSession, user: CurrentUser, cursor: str | None = None
) -> Page[BlockResponse]:
    """List the users whom the caller has blocked."""
    return await blocks.list_blocks(session, blocker=user, cursor=cursor)


@router.delete("/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(user_id: UUID, session: RequestSession, user: CurrentUser) -> None:
    """Remove the caller's block, if there is one. An ended connection stays ended."""
    await blocks.unblock_user(session, blocker=user, blocked_id=user_id)
