from tests.support.images import BLANK_IMAGE
from tests.support.jobs import run_queued_jobs
from tests.support.own_user import get_own_user
from tests.support.storage import list_stored_files

# FakeIdChecker decides by the last four digits.
PASSING_ID_NUMBER = "735192846075"
MISMATCHING_ID_NUMBER = "735192840001"
UNREADABLE_ID_NUMBER = "735192840002"
BORDERLINE_ID_NUMBER = "735192840003"
ISSUER_CODE_ID_NUMBER = "735192840004"
OUTAGE_ID_NUMBER = "735192840005"


class Applicant:
    """Calls the verification routes as one signed-in user."""

    def __init__(self, client, resources, user):
        self.client = client
        self.resources = resources
        self.id = user.id
        self.phone = user.phone
        self.headers = user.headers

    async def submit_verification(
        self,
        id_number=PASSING_ID_NUMBER,
        *,
        dob="1995-03-21",
        blink="true",
        id_photo=BLANK_IMAGE,
        selfie=BLANK_IMAGE,
        liveness_frames=(BLANK_IMAGE,) * 3,
    ):
        images = [("idPhoto", id_photo), ("selfie", selfie)]
        images += [("livenessFrames", frame) for frame in liveness_frames]
        return await self.client.post(
            "/verification",
            data={"idNumber": id_number, "dob": dob, "blink": blink},
            files=[(name, ("photo.jpg", content)) for name, content in images if content],
            headers=self.headers,
        )

    async def complete_attempt(self, id_number=PASSING_ID_NUMBER, **fields):
        """Submit, run the worker's jobs and return the status."""
        (await self.submit_verification(id_number, **fields)).raise_for_status()
        await run_queued_jobs(self.resources)
        return await self.get_status()

    async def request_code(self, id_number):
        return await self.client.post(
            "/verification/request-issuer-code", json={"idNumber": id_number}, headers=self.headers
        )

    async def confirm_code(self, id_number, code):
        return await self.client.post(
            "/verification/confirm-issuer-code",
            json={"idNumber": id_number, "code": code},
            headers=self.headers,
        )

    async def get_status(self):
        return (await self.client.get("/verification/status", headers=self.headers)).json()

    async def get_own_user(self):
        return await get_own_user(self.client, self)

    def list_stored_files(self):
        return list_stored_files(self.resources.settings, f"verifications/{self.id}")
