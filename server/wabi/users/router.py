from http import HTTPStatus

from fastapi import APIRouter

from wabi.auth.dependencies import CurrentUser
from wabi.resources import AppResources, RequestSession
from wabi.users import deletion, service
from wabi.users.schemas import OwnUser, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_own_user(session: RequestSession, user: CurrentUser) -> OwnUser:
    return await service.build_own_user(session, user=user)


@router.patch("/me")
async def update_own_user(body: UserUpdate, session: RequestSession, user: CurrentUser) -> OwnUser:
    return await service.update_user(session, user=user, changes=body)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    session: RequestSession, resources: AppResources, user: CurrentUser
) -> None:
    """Delete the caller's account. Messages, anonymised reviews, reports and the ID hash stay."""
    await deletion.delete_account(session, resources=resources, user=user)
