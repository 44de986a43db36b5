from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.connections.closing import close_connections
from wabi.core.pagination import Page, fetch_newest_first
from wabi.profiles.display_names import load_display_names
from wabi.safety.models import Block
from wabi.safety.schemas import BlockResponse
from wabi.safety.subjects import get_subject_name
from wabi.users.guards import lock_users
from wabi.users.models import User


async def block_user(session: AsyncSession, *, blocker: User, blocked_id: UUID) -> BlockResponse:
    display_name = await get_subject_name(
        session, caller=blocker, subject_id=blocked_id, field_name="blockedId"
    )
    await lock_users(session, caller=blocker, other_id=blocked_id)
    block = await session.get(Block, (blocker.id, blocked_id))
    if block is None:
        block = Block(blocker_id=blocker.id, blocked_id=blocked_id)
        session.add(block)
        await session.flush()
    await close_connections(session, user_id=blocker.id, other_id=blocked_id)
    return _build_block_response(block, display_name)


async def unblock_user(session: AsyncSession, *, blocker: User, blocked_id: UUID) -> None:
    await session.execute(delete(Block).filter_by(blocker_id=blocker.id, blocked_id=blocked_id))


async def list_blocks(
    session: AsyncSession, *, blocker: User, cursor: str | None
) -> Page[BlockResponse]:
    blocks, next_cursor = await fetch_newest_first(
        session,
        select(Block).where(Block.blocker_id == blocker.id),
        time_column=Block.created_at,
        id_column=Block.blocked_id,
        cursor=cursor,
    )
    names = await load_display_names(session, user_ids=[block.blocked_id for block in blocks])
    items = [_build_block_response(block, names[block.blocked_id]) for block in blocks]
    return Page(items=items, next_cursor=next_cursor)


def _build_block_response(block: Block, display_name: str | None) -> BlockResponse:
    return BlockResponse(
        blocked_id=block.blocked_id, display_name=display_name, created_at=block.created_at
    )
