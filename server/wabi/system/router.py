from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from wabi.core.schemas import Schema
from wabi.resources import AppResources, RequestSession

router = APIRouter(tags=["system"])


class Health(Schema):
    status: Literal["ok"]


class PublicConfig(Schema):
    support_contact: str


@router.get("/health")
async def check_health(session: RequestSession) -> Health:
    """Answer 200 when the database answers, and 503 otherwise."""
    await session.execute(select(1))
    return Health(status="ok")


@router.get("/config")
async def get_public_config(resources: AppResources) -> PublicConfig:
    return PublicConfig(support_contact=resources.settings.support_contact)
