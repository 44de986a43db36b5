"""Validators for text that users type. Lengths count code points, as PostgreSQL's do."""

import unicodedata
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from wabi.core.error_codes import ErrorCode
from wabi.core.errors import FieldError
from wabi.core.phone_numbers import contains_phone_number

# Spaces, dashes, and the invisible marks that come with pasted text.
SEPARATOR_CATEGORIES = {"Zs", "Pd", "Cf", "Cc"}


def limit_length(max_length: int, *, min_length: int = 0) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


def require_digits(digit_count: int, error_code: ErrorCode) -> AfterValidator:
    """Build a validator that removes separators and returns exactly `digit_count` digits."""

    def extract_digits(text: str) -> str:
        digits = "".join(
            character
            for character in unicodedata.normalize("NFKC", text)
            if unicodedata.category(character) not in SEPARATOR_CATEGORIES
        )
        if not (len(digits) == digit_count and digits.isascii() and digits.isdigit()):
            raise FieldError(error_code, f"must have {digit_count} digits")
        return digits

    return AfterValidator(extract_digits)


def _validate_private_text(text: str) -> str:
    if "\0" in text:
        raise FieldError(ErrorCode.INVALID_TEXT, "must not contain NUL")
    return text


def _validate_public_text(text: str) -> str:
    if contains_phone_number(text):
        raise FieldError(ErrorCode.PHONE_NUMBER_IN_TEXT, "must not contain a phone number")
    return _validate_private_text(text)


PRIVATE_TEXT = AfterValidator(_validate_private_text)
PUBLIC_TEXT = AfterValidator(_validate_public_text)

OneTimeCode = Annotated[
    str, StringConstraints(max_length=20), require_digits(6, ErrorCode.WRONG_CODE)
]
