from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from wabi.auth.dependencies import CurrentUser
from wabi.core.pagination import Page
from wabi.posts import service
from wabi.posts.models import PostState
from wabi.posts.schemas import OwnPost, PostInput
from wabi.resources import RequestSession

router = APIRouter(tags=["posts"])


@router.get("/me/posts")
async def list_own_posts(
    session: RequestSession, user: CurrentUser, cursor: str | None = None
) -> Page[OwnPost]:
    """List the caller's open and paused posts, then the closed ones, each newest first."""
    return await service.list_own_posts(session, family=user, cursor=cursor)


@router.post("/posts", status_code=HTTPStatus.CREATED)
async def create_post(body: PostInput, session: RequestSession, user: CurrentUser) -> OwnPost:
    return await service.create_post(session, family=user, request=body)


@router.put("/posts/{post_id}")
async def update_post(
    post_id: UUID, body: PostInput, session: RequestSession, user: CurrentUser
) -> OwnPost:
    return await service.update_post(session, family=user, post_id=post_id, request=body)


@router.post("/posts/{post_id}/pause")
async def pause_post(post_id: UUID, session: RequestSession, user: CurrentUser) -> OwnPost:
    return await service.set_post_state(
        session, family=user, post_id=post_id, state=PostState.PAUSED
    )


@router.post("/posts/{post_id}/reopen")
async def reopen_post(post_id: UUID, session: RequestSession, user: CurrentUser) -> OwnPost:
    return await service.set_post_state(session, family=user, post_id=post_id, state=PostState.OPEN)


@router.post("/posts/{post_id}/close")
async def close_post(post_id: UUID, session: RequestSession, user: CurrentUser) -> OwnPost:
    """Close the post permanently and withdraw its pending requests."""
    return await service.set_post_state(
        session, family=user, post_id=post_id, state=PostState.CLOSED
    )


@router.delete("/posts/{post_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_post(post_id: UUID, session: RequestSession, user: CurrentUser) -> None:
    """Delete the post and withdraw its pending requests. Its chats remain."""
    await service.delete_post(session, family=user, post_id=post_id)
