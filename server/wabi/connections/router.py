from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from wabi.auth.dependencies import CurrentUser
from wabi.connections import lists, requests, transitions
from wabi.connections.queries import get_own_connection
from wabi.connections.responses import build_connection_response
from wabi.connections.schemas import (
    BadgeCounts,
    ConnectionInput,
    ConnectionResponse,
    ConnectionView,
)
from wabi.core.pagination import Page
from wabi.resources import RequestSession

router = APIRouter(tags=["connections"])


@router.get("/me/badge-counts")
async def get_badge_counts(session: RequestSession, user: CurrentUser) -> BadgeCounts:
    return await lists.get_badge_counts(session, user=user)


@router.get("/connections")
async def list_connections(
    session: RequestSession,
    user: CurrentUser,
    view: ConnectionView = ConnectionView.ACTIVE,
    cursor: str | None = None,
) -> Page[ConnectionResponse]:
    return await lists.list_connections(session, user=user, view=view, cursor=cursor)


@router.post("/connections", status_code=HTTPStatus.CREATED)
async def request_connection(
    body: ConnectionInput, session: RequestSession, user: CurrentUser
) -> ConnectionResponse:
    connection = await requests.request_connection(session, user=user, request=body)
    return await build_connection_response(session, connection=connection, viewer=user)


@router.get("/connections/{connection_id}")
async def get_connection(
    connection_id: UUID, session: RequestSession, user: CurrentUser
) -> ConnectionResponse:
    connection = await get_own_connection(session, user=user, connection_id=connection_id)
    return await build_connection_response(session, connection=connection, viewer=user)


@router.post("/connections/{connection_id}/accept")
async def accept_request(
    connection_id: UUID, session: RequestSession, user: CurrentUser
) -> ConnectionResponse:
    connection = await transitions.accept_request(session, user=user, connection_id=connection_id)
    return await build_connection_response(session, connection=connection, viewer=user)


@router.post("/connections/{connection_id}/decline")
async def decline_request(
    connection_id: UUID, session: RequestSession, user: CurrentUser
) -> ConnectionResponse:
    connection = await transitions.decline_request(session, user=user, connection_id=connection_id)
    return await build_connection_response(session, connection=connection, viewer=user)


@router.post("/connections/{connection_id}/withdraw")
async def withdraw_request(
    connection_id: UUID, session: RequestSession, user: CurrentUser
) -> ConnectionResponse:
    connection = await transitions.withdraw_request(session, user=user, connection_id=connection_id)
    return await build_connection_response(session, connection=connection, viewer=user)


@router.post("/connections/{connection_id}/end")
async def end_connection(
    connection_id: UUID, session: RequestSession, user: CurrentUser
) -> ConnectionResponse:
    connection = await transitions.end_connection(session, user=user, connection_id=connection_id)
    return await build_connection_response(session, connection=connection, viewer=user)


@router.post("/connections/{connection_id}/share-phone")
async def share_phone(
    connection_id: UUID, session: RequestSession, user: CurrentUser
) -> ConnectionResponse:
    connection = await transitions.share_phone(session, user=user, connection_id=connection_id)
    return await build_connection_response(session, connection=connection, viewer=user)
