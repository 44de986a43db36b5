"""Settings that the API and the worker share. Each adapter declares its own."""

from typing import Annotated

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_KEY_LENGTH = 32

SecretKey = Annotated[SecretStr, Field(min_length=MIN_KEY_LENGTH)]


class EnvironmentSettings(BaseSettings):
    """Reads environment variables and `.env`."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://")]


class Settings(DatabaseSettings):
    token_key: SecretKey
    """Signs bearer tokens and keys short-lived hashes. Replacing it signs every user out."""

    id_hash_key: SecretKey
    """Keys `verifications.id_number_hash`. It cannot be replaced."""

    image_encryption_key: SecretKey
    """Encrypts verification images."""

    storage_url: str
    support_contact: str
    celery_broker_url: str | None = None
