"""Compares the API with a model of the rules over generated sequences of actions."""

import asyncio
from dataclasses import dataclass, field

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

OTHER_ROLES = {"family": "helper", "helper": "family"}
roles = st.sampled_from(list(OTHER_ROLES))


@dataclass
class ExpectedConnection:
    id: str
    requester: str
    state: str = "requested"
    sharers: set = field(default_factory=set)


class ConnectionMachine(RuleBasedStateMachine):
    def __init__(self, loop, client, factory):
        super().__init__()
        self.loop = loop
        self.client = client
        self.users = {
            "family": self.run_coroutine(factory.create_family()),
            "helper": self.run_coroutine(factory.create_helper()),
        }
        self.connection = None
        self.blockers = set()
        self.deleted_roles = set()

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def call_api(self, role, method, url, body=None, *, is_allowed=True):
        """Assert that the API accepts exactly the calls that the model allows."""
        response = self.run_coroutine(
            self.client.request(method, url, json=body, headers=self.users[role].headers)
        )
        assert response.is_success == (is_allowed and role not in self.deleted_roles), response.text
        return response

    def perform_action(self, role, action, *, from_state, is_permitted_user=True):
        is_allowed = is_permitted_user and self.connection.state == from_state
        url = f"/connections/{self.connection.id}/{action}"
        return self.call_api(role, "POST", url, is_allowed=is_allowed).is_success

    def close_connection(self):
        state = self.connection.state
        self.connection.state = {"requested": "withdrawn", "active": "ended"}.get(state, state)

    @initialize(role=roles, step_count=st.sampled_from([4, 3, 2, 1]))
    def start_connection(self, role, step_count):
        """Start on the path to a reveal, which random steps alone would seldom complete."""
        steps = [
            lambda: self.request_connection(role),
            lambda: self.answer_request(OTHER_ROLES[role], ("accept", "active")),
            lambda: self.share_phone(role),
            lambda: self.share_phone(OTHER_ROLES[role]),
        ]
        for run_step in steps[:step_count]:
            run_step()

    @rule(role=roles)
    def request_connection(self, role):
        is_open = self.connection and self.connection.state in ("requested", "active")
        is_allowed = not (is_open or self.blockers or self.deleted_roles)
        body = {"recipientId": str(self.users[OTHER_ROLES[role]].id)}
        response = self.call_api(role, "POST", "/connections", body, is_allowed=is_allowed)
        if response.is_success:
            self.connection = ExpectedConnection(response.json()["id"], requester=role)

    @rule(
        role=roles,
        answer=st.sampled_from(
            [("accept", "active"), ("decline", "declined"), ("withdraw", "withdrawn")]
        ),
    )
    def answer_request(self, role, answer):
        action, new_state = answer
        is_permitted_user = (role == self.connection.requester) == (action == "withdraw")
        if self.perform_action(
            role, action, from_state="requested", is_permitted_user=is_permitted_user
        ):
            self.connection.state = new_state

    @rule(role=roles)
    def end_connection(self, role):
        if self.perform_action(role, "end", from_state="active"):
            self.connection.state = "ended"

    @rule(role=roles)
    def share_phone(self, role):
        if self.perform_action(role, "share-phone", from_state="active"):
            self.connection.sharers.add(role)

    @rule(role=roles)
    def block_user(self, role):
        body = {"blockedId": str(self.users[OTHER_ROLES[role]].id)}
        if self.call_api(role, "POST", "/blocks", body).is_success:
            self.blockers.add(role)
            self.close_connection()

    @rule(role=roles)
    def unblock_user(self, role):
        if self.call_api(role, "DELETE", f"/blocks/{self.users[OTHER_ROLES[role]].id}").is_success:
            self.blockers.discard(role)

    @rule(role=roles)
    def delete_account(self, role):
        if self.call_api(role, "DELETE", "/me").is_success:
            self.deleted_roles.add(role)
            self.close_connection()

    @invariant()
    def check_both_views(self):
        expected = self.connection
        is_revealed = expected.state == "active" and len(expected.sharers) == 2
        for role, other_role in OTHER_ROLES.items():
            if role in self.deleted_roles:
                continue
            expected_fields = {
                "state": expected.state,
                "hasSharedPhone": role in expected.sharers,
                "otherHasSharedPhone": other_role in expected.sharers,
                "otherPhone": self.users[other_role].phone if is_revealed else None,
            }
            connection = self.call_api(role, "GET", f"/connections/{expected.id}").json()
            assert {name: connection[name] for name in expected_fields} == expected_fields


async def test_api_follows_the_model_of_connections_and_disclosure(client, factory):
    loop = asyncio.get_running_loop()

    # Hypothesis is synchronous, so it runs in a thread and calls into this event loop.
    await asyncio.to_thread(
        run_state_machine_as_test,
        lambda: ConnectionMachine(loop, client, factory),
        settings=settings(max_examples=30, stateful_step_count=10),
    )
