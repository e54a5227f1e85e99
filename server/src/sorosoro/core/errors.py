"""Error codes, and the exception that services raise."""

from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    UNAUTHORIZED = auto()
    INVALID_CREDENTIALS = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    PAYLOAD_TOO_LARGE = auto()
    INVALID_IMAGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    DUPLICATE_EMAIL = auto()
    INVALID_CODE = auto()
    FEATURE_OFF = auto()
    INVALID_TRANSITION = auto()
    ITEM_UNAVAILABLE = auto()

    SLOT_FULL = auto()
    SLOT_UNAVAILABLE = auto()
    DUPLICATE_RESERVATION = auto()
    RESERVATION_LIMIT_REACHED = auto()
    CANCEL_WINDOW_CLOSED = auto()
    DUPLICATE_SLOT = auto()
    CAPACITY_BELOW_BOOKED = auto()
    SCHEDULE_LIMIT_REACHED = auto()

    RATING_NOT_ALLOWED = auto()
    DUPLICATE_RATING = auto()
    FAVORITE_LIMIT_REACHED = auto()

    FACILITY_CLOSED = auto()
    DUPLICATE_TICKET = auto()
    TICKET_LIMIT_REACHED = auto()

    PRICE_CHANGED = auto()
    INVALID_PICKUP_TIME = auto()
    MENU_LIMIT_REACHED = auto()
    PHOTO_LIMIT_REACHED = auto()

    COUPON_EXPIRED = auto()
    COUPON_CLAIM_LIMIT_REACHED = auto()
    DUPLICATE_COUPON_CLAIM = auto()
    INSUFFICIENT_POINTS = auto()
    MAX_USES_BELOW_CLAIMED = auto()


# A code that is not listed here is a broken business rule, which answers 409.
HTTP_STATUS_BY_CODE = {
    ErrorCode.VALIDATION_FAILED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_CREDENTIALS: HTTPStatus.UNAUTHORIZED,
    ErrorCode.FORBIDDEN: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.INVALID_IMAGE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class DomainError(Exception):
    def __init__(self, code: ErrorCode, message: str, field_errors: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors

    @property
    def http_status(self) -> HTTPStatus:
        return HTTP_STATUS_BY_CODE.get(self.code, HTTPStatus.CONFLICT)


class FailedAttemptError(DomainError):
    """The request's transaction is committed instead of rolled back, so that the attempt stays counted."""


class NotFoundError(DomainError):
    def __init__(self, parameter_name: str, value: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{parameter_name}={value} was not found")


class InvalidInputError(DomainError):
    def __init__(self, field_errors: dict[str, str]) -> None:
        message = "; ".join(f"{field_name}: {reason}" for field_name, reason in field_errors.items())
        super().__init__(ErrorCode.VALIDATION_FAILED, message, field_errors)
