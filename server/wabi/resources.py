"""What services need besides a transaction. The entry point chooses the adapters."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.auth.sms_sender import SmsSender
from wabi.core.database import Database
from wabi.core.jobs import JobQueue
from wabi.core.settings import Settings
from wabi.core.storage import FileStorage
from wabi.notifications.push_gateway import PushGateway
from wabi.safety.moderator_mailer import ModeratorMailer
from wabi.verification.id_checker import IdChecker


@dataclass(frozen=True)
class Adapters:
    sms_sender: SmsSender
    id_checker: IdChecker
    moderator_mailer: ModeratorMailer
    push_gateway: PushGateway | None


class Resources:
    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.database = Database(settings.database_url)
        self.storage = FileStorage(settings.storage_url)
        self.job_queue = JobQueue(settings)


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def open_request_transaction(resources: AppResources) -> AsyncIterator[AsyncSession]:
    async with resources.database.open_transaction() as session:
        yield session


# With the default scope, FastAPI would send the response before the commit.
RequestSession = Annotated[AsyncSession, Depends(open_request_transaction, scope="function")]
