"""Bearer tokens. A token names a database row and carries nothing about the user."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

import jwt

from wabi.core.errors import UnauthorizedError
from wabi.core.settings import Settings

ALGORITHM = "HS256"


class TokenAudience(StrEnum):
    SESSION = auto()
    REGISTRATION = auto()


def encode_token(
    settings: Settings, *, audience: TokenAudience, record_id: UUID, expires_at: datetime
) -> str:
    claims = {"aud": audience, "sub": str(record_id), "exp": expires_at}
    return jwt.encode(claims, _load_key(settings), ALGORITHM)


def decode_token(settings: Settings, *, audience: TokenAudience, token: str) -> UUID:
    """Return the `record_id` of a valid token."""
    try:
        claims = jwt.decode(token, _load_key(settings), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"The bearer token is not a valid {audience} token") from error
    return UUID(claims["sub"])


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.token_key.get_secret_value(), ALGORITHM)
