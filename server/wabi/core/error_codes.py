from enum import StrEnum, auto


class ErrorCode(StrEnum):
    """The `error` of a refusal and the values of its `fields`. The app translates each one."""

    # Any route
    ACCOUNT_SUSPENDED = auto()
    INTERNAL_ERROR = auto()
    INVALID_TOKEN = auto()
    NOT_FOUND = auto()
    PROFILE_REQUIRED = auto()
    REQUEST_TOO_LARGE = auto()
    SERVICE_UNAVAILABLE = auto()
    VERIFICATION_REQUIRED = auto()
    WRONG_ROLE = auto()

    # Input
    IMAGE_TOO_LARGE = auto()
    INVALID_ID_NUMBER = auto()
    INVALID_IMAGE = auto()
    INVALID_INPUT = auto()
    INVALID_PHONE_NUMBER = auto()
    INVALID_SCHEDULE = auto()
    INVALID_TEXT = auto()
    MIN_EXCEEDS_MAX = auto()
    OUT_OF_RANGE = auto()
    PHONE_NUMBER_IN_TEXT = auto()
    REQUIRED = auto()
    TEXT_TOO_LONG = auto()

    # Sign-in
    CODE_ATTEMPT_LIMIT = auto()
    CODE_EXPIRED = auto()
    CODE_REQUEST_LIMIT = auto()
    ID_NUMBER_REQUIRED = auto()
    SMS_UNAVAILABLE = auto()
    WRONG_CODE = auto()
    WRONG_ID_NUMBER = auto()

    # Verification
    ALREADY_VERIFIED = auto()
    BELOW_MINIMUM_AGE = auto()
    ISSUER_CODE_LIMIT = auto()
    ISSUER_UNAVAILABLE = auto()
    SUBMISSION_EXPIRED = auto()
    VERIFICATION_ATTEMPT_LIMIT = auto()
    VERIFICATION_PENDING = auto()

    # Posts
    POST_CLOSED = auto()
    POST_LIMIT = auto()

    # Connections and chat
    CONNECTION_EXISTS = auto()
    CONNECTION_NOT_ACTIVE = auto()
    CONNECTION_REQUEST_LIMIT = auto()
    INCOMING_REQUEST_EXISTS = auto()
    LISTINGS_UNDER_REVIEW = auto()
    MESSAGE_LIMIT = auto()
    REQUEST_NOT_PENDING = auto()

    # Reviews and reports
    REPORT_LIMIT = auto()
    REVIEW_EXISTS = auto()
    REVIEW_LOCKED = auto()
    REVIEW_NOT_ALLOWED = auto()
    REVIEW_TOO_EARLY = auto()
