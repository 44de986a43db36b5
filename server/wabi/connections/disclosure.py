"""The one rule by which a user receives another user's phone number."""

from wabi.connections.models import Connection, ConnectionState
from wabi.users.models import User


def is_chat_open(connection: Connection, *, viewer: User, other_user: User) -> bool:
    is_active = connection.state == ConnectionState.ACTIVE
    return is_active and viewer.is_reachable and other_user.is_reachable


def get_disclosed_phone(connection: Connection, *, viewer: User, other_user: User) -> str | None:
    """Return the number of `other_user` if `viewer` may see it now."""
    is_disclosed = (
        {viewer.id, other_user.id} == {connection.requester_id, connection.recipient_id}
        and is_chat_open(connection, viewer=viewer, other_user=other_user)
        and connection.requester_shared_phone
        and connection.recipient_shared_phone
    )
    return other_user.phone if is_disclosed else None
