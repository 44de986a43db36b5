"""One request past each size limit of the API."""

from dataclasses import dataclass

from tests.support.api_document import OPERATIONS
from tests.support.calls import arrange_call
from tests.support.factory import WEEKDAY_SCHEDULE
from tests.support.images import create_image_bytes
from wabi.core.images import MAX_IMAGE_BYTES


@dataclass(frozen=True)
class OversizedInput:
    route: str
    values: dict
    limit_text: str
    """What the refusal's message must contain."""

    async def send_request(self, client, factory):
        call = await arrange_call(factory, OPERATIONS[self.route])
        return await call.send_request(client, OPERATIONS[self.route], **self.values)


LONG_FILE = ("image.jpg", bytes(MAX_IMAGE_BYTES + 1))
HUGE_FILE = ("image.jpg", bytes(6 * MAX_IMAGE_BYTES))
WIDE_FILE = ("image.png", create_image_bytes((8001, 8000), "PNG", mode="1"))

OVERSIZED_INPUTS = {
    name: OversizedInput(*arguments)
    for name, *arguments in [
        ("43 intervals", "POST /posts", {"schedule": WEEKDAY_SCHEDULE[:1] * 43}, "at most 42"),
        ("Budget of 0", "POST /posts", {"budget_min": 0}, "equal to 1"),
        ("Budget of 1,000,001", "POST /posts", {"budget_max": 1_000_001}, "equal to 1000000"),
        ("Latitude 2.9", "POST /posts", {"lat": 2.9}, "equal to 3"),
        ("Latitude 15.1", "POST /posts", {"lat": 15.1}, "equal to 15"),
        ("Longitude 32.4", "POST /posts", {"lng": 32.4}, "equal to 32.5"),
        ("Longitude 48.1", "POST /posts", {"lng": 48.1}, "equal to 48"),
        ("Name of 41 characters", "PUT /me/profile", {"display_name": "ሰ" * 41}, "at most 40"),
        ("Notes of 30,000 digits", "POST /posts", {"notes": "9 " * 30_000}, "at most 500"),
        ("Comment of 501 emoji", "POST /reviews", {"comment": "👍" * 501}, "at most 500"),
        ("Report of 1,001 characters", "POST /reports", {"details": "a" * 1001}, "at most 1000"),
        ("JSON body of 1 MB", "POST /reports", {"details": "a" * 1_000_000}, "65536 bytes"),
        ("Photo above 10 MB", "PUT /me/photo", {"photo": LONG_FILE}, "10485760 bytes"),
        ("Photo of 60 MB", "PUT /me/photo", {"photo": HUGE_FILE}, "10551296 bytes"),
        ("Photo above 64 megapixels", "PUT /me/photo", {"photo": WIDE_FILE}, "64000000 pixels"),
        ("Selfie above 10 MB", "POST /verification", {"selfie": LONG_FILE}, "10485760 bytes"),
        ("Selfie of 60 MB", "POST /verification", {"selfie": HUGE_FILE}, "52494336 bytes"),
        ("Selfie above 64 megapixels", "POST /verification", {"selfie": WIDE_FILE}, "64000000"),
    ]
}
