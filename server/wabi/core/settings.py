"""Settings that the API and the worker share. Each adapter declares its own."""

import re
from typing import Annotated

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_KEY_LENGTH = 32
PLACEHOLDER_PATTERN = re.compile(
    r"development-only|(change|replace)[-_ ]?(me|this)|placeholder|\bexample\b|^<.*>$", re.I
)

SecretKey = Annotated[SecretStr, Field(min_length=MIN_KEY_LENGTH)]


class EnvironmentSettings(BaseSettings):
    """Reads environment variables and `.env`."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )


class StrictSettings(EnvironmentSettings):
    """Base of the settings that only production reads. Refuses placeholders in every field."""

    @field_validator("*", mode="before")
    @classmethod
    def refuse_placeholder(cls, value: object) -> object:
        if PLACEHOLDER_PATTERN.search(str(value)):
            raise ValueError("must not be a placeholder or a development value")
        return value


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
