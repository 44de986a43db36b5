import hmac

from pydantic import SecretStr


def compute_keyed_hash(key: SecretStr, value: str) -> str:
    """Return HMAC-SHA-256 as hex. A plain hash of a code or an ID number can be enumerated."""
    return hmac.new(key.get_secret_value().encode(), value.encode(), "sha256").hexdigest()
