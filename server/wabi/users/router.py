from fastapi import APIRouter

from wabi.auth.dependencies import CurrentUser
from wabi.resources import RequestSession
from wabi.users import service
from wabi.users.schemas import OwnUser, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_own_user(session: RequestSession, user: CurrentUser) -> OwnUser:
    return await service.build_own_user(session, user=user)


@router.patch("/me")
async def update_own_user(body: UserUpdate, session: RequestSession, user: CurrentUser) -> OwnUser:
    return await service.update_user(session, user=user, changes=body)
