from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.connections.closing import withdraw_post_requests
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import ConflictError, NotFoundError
from wabi.core.pagination import Page, fetch_newest_first
from wabi.posts.models import JobPost, PostState
from wabi.posts.schemas import OwnPost, PostInput
from wabi.profiles.summaries import get_own_profile
from wabi.users.guards import lock_users, require_role
from wabi.users.models import Role, User

MAX_UNCLOSED_POSTS = 10


async def create_post(session: AsyncSession, *, family: User, request: PostInput) -> OwnPost:
    require_role(family, Role.FAMILY)
    await lock_users(session, caller=family)
    if len(await _load_unclosed_posts(session, family=family)) >= MAX_UNCLOSED_POSTS:
        raise ConflictError(
            ErrorCode.POST_LIMIT,
            f"A family may have at most {MAX_UNCLOSED_POSTS} open or paused posts",
        )
    return await _save_post(
        session, post=JobPost(family_id=family.id), family=family, request=request
    )


async def list_own_posts(
    session: AsyncSession, *, family: User, cursor: str | None
) -> Page[OwnPost]:
    """Page through the closed posts. The first page starts with all open and paused ones."""
    require_role(family, Role.FAMILY)
    own_posts = select(JobPost).where(JobPost.family_id == family.id)
    posts, next_cursor = await fetch_newest_first(
        session,
        own_posts.where(JobPost.state == PostState.CLOSED),
        time_column=JobPost.created_at,
        id_column=JobPost.id,
        cursor=cursor,
    )
    if not cursor:
        posts = [*await _load_unclosed_posts(session, family=family), *posts]
    return Page(items=[OwnPost.model_validate(post) for post in posts], next_cursor=next_cursor)


async def get_own_post(session: AsyncSession, *, family: User, post_id: UUID) -> JobPost:
    post = await session.get(JobPost, post_id)
    if post is None or post.family_id != family.id:
        raise NotFoundError("Post")
    return post


async def update_post(
    session: AsyncSession, *, family: User, post_id: UUID, request: PostInput
) -> OwnPost:
    await lock_users(session, caller=family)
    post = await get_own_post(session, family=family, post_id=post_id)
    _require_unclosed(post)
    return await _save_post(session, post=post, family=family, request=request)


async def set_post_state(
    session: AsyncSession, *, family: User, post_id: UUID, state: PostState
) -> OwnPost:
    """Change the state. Setting the current state succeeds, so that a retry is harmless."""
    await lock_users(session, caller=family)
    post = await get_own_post(session, family=family, post_id=post_id)
    if state == PostState.CLOSED:
        await withdraw_post_requests(session, post_id=post.id)
    else:
        _require_unclosed(post)
    post.state = state
    return OwnPost.model_validate(post)


async def delete_post(session: AsyncSession, *, family: User, post_id: UUID) -> None:
    await lock_users(session, caller=family)
    post = await get_own_post(session, family=family, post_id=post_id)
    await withdraw_post_requests(session, post_id=post.id)
    await session.delete(post)


async def _load_unclosed_posts(session: AsyncSession, *, family: User) -> list[JobPost]:
    posts = await session.scalars(
        select(JobPost)
        .where(JobPost.family_id == family.id, JobPost.state != PostState.CLOSED)
        .order_by(JobPost.created_at.desc(), JobPost.id.desc())
    )
    return list(posts)


async def _save_post(
    session: AsyncSession, *, post: JobPost, family: User, request: PostInput
) -> OwnPost:
    profile = await get_own_profile(session, user=family)
    for field_name, value in request.model_dump(by_alias=False).items():
        setattr(post, field_name, value)
    post.area_name = request.area_name or profile.area_name
    session.add(post)
    await session.flush()
    return OwnPost.model_validate(post)


def _require_unclosed(post: JobPost) -> None:
    if post.state == PostState.CLOSED:
        raise ConflictError(ErrorCode.POST_CLOSED, f"Post {post.id} is closed, which is final")
