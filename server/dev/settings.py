"""Development defaults, so that the dev server needs no `.env`."""

from pathlib import Path

from pydantic import Field, SecretStr

from dev.databases import get_database_url
from wabi.core.settings import SecretKey, Settings


class DevSettings(Settings):
    database_url: str = Field(default_factory=get_database_url)
    token_key: SecretKey = SecretStr("development-only-key-for-bearer-tokens")
    id_hash_key: SecretKey = SecretStr("development-only-key-for-id-number-hashes")
    image_encryption_key: SecretKey = SecretStr("development-only-key-for-image-encryption")
    storage_url: str = str(Path(__file__).parent.parent / "var" / "storage")
    support_contact: str = "support@wabi.example"

    api_host: str = "127.0.0.1"
    api_port: int = 8000
