import re
from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, StringConstraints

from wabi.core.error_codes import ErrorCode
from wabi.core.errors import FieldError

REGION = "ET"

# "9000-10000" has the digits of a mobile number without its leading 0.
ROUND_AMOUNT = r"[1-9]\d?[ .,]?\d\d0"
WAGE_RANGE = re.compile(rf"(?<!\d){ROUND_AMOUNT} ?[-\u2013\u2014~/]+ ?{ROUND_AMOUNT}(?!\d)")
# libphonenumber misses most of these separators, and a spaced number next to other digits. Each
# pattern has one separator, because the dates "07/05/2019 - 09/05/2021" would match a mixture.
MOBILE_NUMBER_PATTERNS = [
    re.compile(rf"(?<!\d)(0|251){separator}?[79]({separator}?\d){{8}}(?!\d)")
    for separator in (r"\s", ",", "_", "/", r"\*", "\N{ETHIOPIC WORDSPACE}")
]


def normalize_phone_number(text: str) -> str:
    """Return an Ethiopian mobile number in E.164, however it was typed."""
    invalid_number_error = FieldError(
        ErrorCode.INVALID_PHONE_NUMBER, "must be an Ethiopian mobile number"
    )
    # A number pasted from the contacts can contain direction marks and narrow spaces.
    printable_text = "".join(filter(str.isprintable, text))
    try:
        number = phonenumbers.parse(printable_text, REGION)
    except phonenumbers.NumberParseException:
        raise invalid_number_error from None
    is_mobile = phonenumbers.number_type(number) == phonenumbers.PhoneNumberType.MOBILE
    if not (is_mobile and phonenumbers.is_valid_number_for_region(number, REGION)):
        raise invalid_number_error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def contains_phone_number(text: str) -> bool:
    if any(pattern.search(text) for pattern in MOBILE_NUMBER_PATTERNS):
        return True
    # The default leniency misses a number without its leading 0.
    matches = phonenumbers.PhoneNumberMatcher(
        WAGE_RANGE.sub("\n", text), REGION, leniency=phonenumbers.Leniency.POSSIBLE
    )
    return any(phonenumbers.is_valid_number(match.number) for match in matches)


PhoneNumber = Annotated[
    str, StringConstraints(max_length=40), AfterValidator(normalize_phone_number)
]
