from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from wabi.auth.models import AuthSession
from wabi.auth.sessions import authenticate_token
from wabi.core.errors import UnauthorizedError
from wabi.resources import AppResources, RequestSession
from wabi.users.models import User

bearer_scheme = HTTPBearer(auto_error=False)


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must have a bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_auth_session(
    session: RequestSession, resources: AppResources, token: BearerToken
) -> AuthSession:
    return await authenticate_token(session, resources=resources, token=token)


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_user_id(resources: AppResources, token: BearerToken) -> UUID:
    async with resources.database.open_transaction() as session:
        auth_session = await authenticate_token(session, resources=resources, token=token)
    return auth_session.user_id


# `CurrentUser` would hold a pooled connection while a route waits for the issuer or an image.
CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
