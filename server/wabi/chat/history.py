from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ScalarSelect, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.chat.models import Message, build_unread_condition
from wabi.chat.schemas import MessageQuery, MessageResponse, SequenceNumber
from wabi.connections.models import Connection
from wabi.connections.queries import get_own_connection
from wabi.core.pagination import Page, decode_cursor, encode_cursor
from wabi.users.models import User

MESSAGE_PAGE_SIZE = 50
SEQUENCE_NUMBER_KEY: TypeAdapter[int] = TypeAdapter(SequenceNumber)


async def list_messages(
    session: AsyncSession, *, user: User, connection_id: UUID, query: MessageQuery
) -> Page[MessageResponse]:
    connection = await get_own_connection(session, user=user, connection_id=connection_id)
    before = decode_cursor(query.cursor, SEQUENCE_NUMBER_KEY) if query.cursor else query.before
    messages = await session.scalars(
        select(Message)
        .where(
            Message.connection_id == connection.id,
            Message.sequence_number > query.after,
            Message.sequence_number < before,
        )
        .order_by(Message.sequence_number.desc())
        .limit(MESSAGE_PAGE_SIZE)
    )
    items = [MessageResponse.model_validate(message) for message in messages]
    # Sequence numbers have no gaps, so the last item shows whether older messages remain.
    has_next_page = bool(items) and items[-1].sequence_number > query.after + 1
    next_cursor = encode_cursor(items[-1].sequence_number) if has_next_page else None
    return Page(items=items, next_cursor=next_cursor)


def select_unread_count(*, reader_id: UUID | SQLColumnExpression[UUID]) -> ScalarSelect[int]:
    """Count the reader's unread messages in each `Connection` of the enclosing query."""
    return (
        select(func.count())
        .where(Message.connection_id == Connection.id, build_unread_condition(reader_id))
        .correlate(Connection)
        .scalar_subquery()
    )
