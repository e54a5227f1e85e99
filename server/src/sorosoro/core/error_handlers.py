"""Converts every exception to the API's one error shape."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from sorosoro.core.errors import DomainError, ErrorCode, InvalidInputError

logger = logging.getLogger(__name__)

CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str
    field_errors: dict[str, str] | None = None


def build_error_response(error: DomainError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, field_errors=error.field_errors)
    return JSONResponse(body.model_dump(exclude_none=True), error.http_status)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # The first part of "loc" is the source: body, query, path or header.
        field_errors = {
            ".".join(map(str, detail["loc"][1:] or detail["loc"])): detail["msg"] for detail in error.errors()
        }
        return build_error_response(InvalidInputError(field_errors))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code)
        domain_error = DomainError(code, error.detail) if code else InvalidInputError({"body": error.detail})
        response = build_error_response(domain_error)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(InterfaceError)
    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("Database is unavailable: %s", str(error).splitlines()[0])
        return build_error_response(DomainError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable or busy"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(DomainError(ErrorCode.INTERNAL_ERROR, "Internal server error"))
