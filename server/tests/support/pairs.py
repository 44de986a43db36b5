"""A family and a helper with a connection between them."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from tests.support.factory import SignedInUser
from wabi.chat.models import Message


@dataclass(frozen=True)
class Pair:
    """The family is the requester and the helper is the recipient."""

    family: SignedInUser
    helper: SignedInUser
    connection_id: UUID

    @property
    def url(self):
        return f"/connections/{self.connection_id}"


async def create_pair(factory, state="active", *, family=None, helper=None, **columns):
    family = family or await factory.create_family()
    helper = helper or await factory.create_helper()
    connection = await factory.create_connection(family, helper, state, **columns)
    return Pair(family, helper, connection.id)


async def create_revealed_pair(factory):
    return await create_pair(factory, requester_shared_phone=True, recipient_shared_phone=True)


async def create_messages(factory, pair, senders, **columns):
    """Fill an empty chat with one message from each of `senders`."""
    async with factory.resources.database.open_transaction() as session:
        session.add_all(
            Message(
                connection_id=pair.connection_id,
                sender_id=sender.id,
                client_id=str(uuid4()),
                sequence_number=sequence_number,
                body=f"Message {sequence_number}",
                **columns,
            )
            for sequence_number, sender in enumerate(senders, start=1)
        )
