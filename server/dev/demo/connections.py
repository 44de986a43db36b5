"""Creates the demo connections, messages and reviews."""

from datetime import timedelta
from random import Random
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.people import COMMENTS_ON_FAMILIES, COMMENTS_ON_HELPERS, CONVERSATION
from wabi.chat.models import Message
from wabi.connections.models import Connection, ConnectionState
from wabi.core.clock import get_current_time
from wabi.posts.models import JobPost
from wabi.reviews.models import Review
from wabi.users.models import Role, User

# Family index, helper index, requester, state, age, and the roles that shared their number.
RECENT_CONNECTIONS: list[tuple[int, int, Role, ConnectionState, timedelta, set[Role]]] = [
    (0, 0, Role.FAMILY, ConnectionState.ACTIVE, timedelta(hours=2), {Role.FAMILY}),
    (0, 3, Role.FAMILY, ConnectionState.ACTIVE, timedelta(days=3), {Role.FAMILY, Role.HELPER}),
    (2, 0, Role.HELPER, ConnectionState.ACTIVE, timedelta(days=2), {Role.FAMILY, Role.HELPER}),
    (1, 1, Role.FAMILY, ConnectionState.ACTIVE, timedelta(days=2), set()),
    (5, 2, Role.HELPER, ConnectionState.ACTIVE, timedelta(hours=5), set()),
    (0, 1, Role.HELPER, ConnectionState.REQUESTED, timedelta(hours=6), set()),
    (0, 8, Role.HELPER, ConnectionState.REQUESTED, timedelta(days=4), set()),
    (0, 2, Role.FAMILY, ConnectionState.REQUESTED, timedelta(days=1), set()),
    (1, 0, Role.FAMILY, ConnectionState.REQUESTED, timedelta(days=1), set()),
    (4, 0, Role.FAMILY, ConnectionState.REQUESTED, timedelta(days=10), set()),
    (3, 0, Role.HELPER, ConnectionState.REQUESTED, timedelta(days=2), set()),
    (0, 5, Role.FAMILY, ConnectionState.DECLINED, timedelta(days=6), set()),
    (6, 0, Role.HELPER, ConnectionState.WITHDRAWN, timedelta(days=8), set()),
    (0, 9, Role.FAMILY, ConnectionState.ENDED, timedelta(days=9), set()),
    (7, 0, Role.FAMILY, ConnectionState.ENDED, timedelta(days=9), set()),
]
ACCEPTED_STATES = (ConnectionState.ACTIVE, ConnectionState.ENDED)


async def create_recent_connections(
    session: AsyncSession, *, families: list[User], helpers: list[User], posts: list[JobPost]
) -> None:
    """Give the demo logins connections in every state."""
    for family_index, helper_index, requester_role, state, age, sharing_roles in RECENT_CONNECTIONS:
        family, helper = families[family_index], helpers[helper_index]
        requester, recipient = (
            (family, helper) if requester_role == Role.FAMILY else (helper, family)
        )
        connection = _build_connection(requester, recipient, state=state, age=age)
        connection.job_post_id = posts[family_index].id
        connection.requester_shared_phone = requester.role in sharing_roles
        connection.recipient_shared_phone = recipient.role in sharing_roles
        session.add(connection)
        await session.flush()
        if state in ACCEPTED_STATES:
            session.add_all(_build_messages(connection, family=family, helper=helper))


async def create_reviewed_connections(
    session: AsyncSession, random: Random, *, families: list[User], helpers: list[User]
) -> None:
    """Give most helpers earlier employers, with a review in each direction."""
    experienced_helpers = [helper for index, helper in enumerate(helpers) if index % 5 != 1]
    for helper in experienced_helpers:
        for family in random.sample(families, random.randint(1, 4)):
            age = timedelta(days=random.randint(30, 190))
            connection = _build_connection(family, helper, state=ConnectionState.ENDED, age=age)
            session.add(connection)
            await session.flush()
            session.add_all(
                Review(
                    connection_id=connection.id,
                    author_id=author.id,
                    subject_id=subject.id,
                    stars=random.choice([4, 5, 5]),
                    comment=random.choice(comments[author.language]),
                    created_at=connection.ended_at,
                )
                for author, subject, comments in [
                    (family, helper, COMMENTS_ON_HELPERS),
                    (helper, family, COMMENTS_ON_FAMILIES),
                ]
            )


def _build_connection(
    requester: User, recipient: User, *, state: ConnectionState, age: timedelta
) -> Connection:
    created_at = get_current_time() - age
    was_answered = state in (*ACCEPTED_STATES, ConnectionState.DECLINED)
    return Connection(
        requester_id=requester.id,
        recipient_id=recipient.id,
        state=state,
        created_at=created_at,
        responded_at=created_at + timedelta(minutes=5) if was_answered else None,
        ended_at=created_at + timedelta(days=7) if state == ConnectionState.ENDED else None,
    )


def _build_messages(connection: Connection, *, family: User, helper: User) -> list[Message]:
    messages = []
    for sequence_number, body in enumerate(CONVERSATION, start=1):
        sent_at = connection.created_at + sequence_number * timedelta(minutes=9)
        is_unread = connection.ended_at is None and sequence_number == len(CONVERSATION)
        messages.append(
            Message(
                connection_id=connection.id,
                sender_id=family.id if sequence_number % 2 else helper.id,
                client_id=str(uuid4()),
                sequence_number=sequence_number,
                body=body,
                sent_at=sent_at,
                read_at=None if is_unread else sent_at,
            )
        )
    return messages
