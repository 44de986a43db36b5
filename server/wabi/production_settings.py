"""What production requires of its settings, beyond their types."""

from importlib.util import find_spec
from itertools import pairwise
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import HttpUrl, SecretStr, ValidationInfo, field_validator

from wabi.adapters.fayda.settings import FaydaSettings
from wabi.core.settings import Settings, StrictSettings

# 32 random hex digits have about 29 distinct pairs; a repeated word has one per letter.
MIN_DISTINCT_CHARACTER_PAIRS = 20
LOOPBACK_HOSTS = ("127.0.0.1", "[::1]", "localhost")


class ProductionSettings(StrictSettings, Settings):
    @field_validator("token_key", "id_hash_key", "image_encryption_key")
    @classmethod
    def refuse_weak_key(cls, key: SecretStr, info: ValidationInfo) -> SecretStr:
        if len(set(pairwise(key.get_secret_value()))) < MIN_DISTINCT_CHARACTER_PAIRS:
            raise ValueError("must be random, such as the output of `openssl rand -hex 32`")
        if key in info.data.values():
            raise ValueError("must differ from the other keys")
        return key

    @field_validator("storage_url")
    @classmethod
    def require_durable_storage(cls, storage_url: str) -> str:
        is_s3 = storage_url.startswith("s3://")
        if not (is_s3 or Path(storage_url).is_absolute()):
            raise ValueError("must be an absolute path or an s3:// URL")
        if is_s3 and find_spec("s3fs") is None:
            raise ValueError("an s3:// URL requires the `s3` extra")
        return storage_url

    @field_validator("celery_broker_url")
    @classmethod
    def require_redis_broker(cls, broker_url: str | None) -> str | None:
        if broker_url and not broker_url.startswith(("redis://", "rediss://")):
            raise ValueError("must be unset, or a redis:// or rediss:// URL")
        return broker_url


class ProductionFaydaSettings(FaydaSettings):
    @field_validator("base_url")
    @classmethod
    def require_https(cls, url: HttpUrl) -> HttpUrl:
        # IDA's own encryption covers neither the ID number nor the partner credentials.
        if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
            raise ValueError("must be an https:// URL, or a loopback address")
        return url

    @field_validator("partner_private_key_file")
    @classmethod
    def require_private_key(cls, path: Path) -> Path:
        try:
            load_pem_private_key(path.read_bytes(), password=None)
        except (OSError, TypeError, ValueError) as error:
            raise ValueError("must be a readable, unencrypted PEM private key") from error
        return path

    @field_validator("partner_certificate_file", "ida_certificate_file")
    @classmethod
    def require_certificate(cls, path: Path) -> Path:
        try:
            x509.load_pem_x509_certificate(path.read_bytes())
        except (OSError, ValueError) as error:
            raise ValueError("must be a readable PEM certificate") from error
        return path
