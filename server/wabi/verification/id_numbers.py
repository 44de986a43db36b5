from typing import Annotated

from pydantic import StringConstraints

from wabi.core.error_codes import ErrorCode
from wabi.core.hashing import compute_keyed_hash
from wabi.core.settings import Settings
from wabi.core.text import require_digits

IdNumber = Annotated[
    str, StringConstraints(max_length=40), require_digits(12, ErrorCode.INVALID_ID_NUMBER)
]


def compute_id_number_hash(settings: Settings, id_number: str) -> str:
    return compute_keyed_hash(settings.id_hash_key, id_number)
