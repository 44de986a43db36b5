"""Performs every route and client frame as one viewer, and records where phone numbers appear."""

from dataclasses import dataclass, field

from wabi.notifications.tasks import send_pending_notifications


@dataclass
class WalkResult:
    allowed_sources: set = field(default_factory=set)
    leaks: list = field(default_factory=list)
    status_codes: dict = field(default_factory=dict)


class RouteWalk:
    def __init__(self, client, resources, sql, caplog, viewer):
        self.client = client
        self.resources = resources
        self.sql = sql
        self.caplog = caplog
        self.viewer = viewer
        self.subject = "recipient" if viewer == "requester" else "requester"
        self.result = WalkResult()
        # The ids that creation routes return, such as `review_id`, for the routes that take them.
        self.created_ids = {}

    async def walk_operations(self, operations, open_scenario):
        """Start each operation from the same situation: one that changes it gets a new scenario."""
        remaining_operations = list(operations)
        while remaining_operations:
            async with open_scenario() as scenario:
                snapshot = scenario.take_snapshot(self.sql)
                await self._inspect_frames(scenario)
                if not self.result.status_codes:
                    await self._send_client_frames(scenario)
                while remaining_operations and scenario.take_snapshot(self.sql) == snapshot:
                    await self._call_operation(scenario, remaining_operations.pop(0))
                await self._inspect_pushes_and_logs(scenario)
        return self.result

    async def _send_client_frames(self, scenario):
        socket = scenario.sockets[self.viewer]
        self.sql.execute(
            "INSERT INTO messages (connection_id, sender_id, client_id, sequence_number, body)"
            " VALUES (%s, %s, 'first', 1, 'Selam')",
            [scenario.connection_id, scenario.users[self.subject].id],
        )
        await socket.send_frame("ping")
        await socket.send_frame("read", connectionId=scenario.connection_id, sequenceNumber=1)
        await socket.send_message(scenario.connection_id)
        await self._inspect_frames(scenario)

    async def _call_operation(self, scenario, operation):
        subject = scenario.users[self.subject]
        values = self.created_ids | {
            "user_id": subject.id,
            "phone": subject.phone,
            "connection_id": scenario.connection_id,
            "post_id": scenario.post_id,
            "job_post_id": scenario.post_id,
        }
        response = await self.client.request(
            **operation.build_request(values), headers=scenario.users[self.viewer].headers
        )
        self.result.status_codes[operation.name] = response.status_code
        if response.status_code == 201 and "id" in response.json():
            record_name = operation.path.strip("/").removesuffix("s")
            self.created_ids[f"{record_name}_id"] = response.json()["id"]
        text = f"{response.headers} {response.text}"
        self._inspect_text(scenario, self.viewer, operation.name, text)
        if operation.method != "GET":
            await self._inspect_frames(scenario)

    async def _inspect_frames(self, scenario):
        for viewer, frame in await scenario.take_frames(self.sql):
            self._inspect_text(scenario, viewer, frame["type"], str(frame))

    def _inspect_text(self, scenario, viewer, source, text):
        for owner in scenario.find_number_owners(text) - {viewer}:
            if scenario.is_disclosure_allowed(self.sql, viewer, owner):
                self.result.allowed_sources.add(source)
            else:
                self.result.leaks.append(f"{source} gave the {viewer} the {owner}'s number")

    async def _inspect_pushes_and_logs(self, scenario):
        await send_pending_notifications(self.resources)
        pushes = self.resources.adapters.push_gateway.pushes
        for source, text in (("A push", str(pushes)), ("The log", self.caplog.text)):
            for owner in scenario.find_number_owners(text):
                self.result.leaks.append(f"{source} has the {owner}'s number")
        pushes.clear()
        self.caplog.clear()
