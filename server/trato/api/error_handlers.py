"""Converts every failure to `{error: {code, message, details}}`."""

from collections.abc import Callable
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from starlette.exceptions import HTTPException

from trato.api.body_limit import build_body_limit_error
from trato.api.error_responses import build_error_response, render_error
from trato.api.telemetry import REQUEST_ID_HEADER
from trato.database import TRANSIENT_DATABASE_ERRORS
from trato.errors import (
    DatabaseUnavailableError,
    IdConflictError,
    InvalidInputError,
    StorageUnavailableError,
    TratoError,
)
from trato.metrics import UNAVAILABLE_RESPONSES

MAX_REPORTED_FIELDS = 10

logger = structlog.get_logger()


async def handle_trato_error(_request: Request, error: TratoError) -> Response:
    if error.status == HTTPStatus.SERVICE_UNAVAILABLE:
        UNAVAILABLE_RESPONSES.labels(error.code).inc()
        logger.warning(error.code, reason=str(error))
    return render_error(error)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    # The rejected input is omitted: it can hold a code or a PIN, or not be valid JSON.
    fields = [
        {"field": ".".join(map(str, item["loc"][1:] or item["loc"])), "message": item["msg"]}
        for item in error.errors()[:MAX_REPORTED_FIELDS]
    ]
    message = "; ".join(f"{item['field']}: {item['message']}" for item in fields)
    return render_error(InvalidInputError(message, fields=fields))


async def handle_http_error(request: Request, error: HTTPException) -> Response:
    if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return render_error(build_body_limit_error(request.scope))
    # FastAPI reports a failure to spool an upload to disk as a malformed body.
    if isinstance(error.__cause__, OSError):
        message = f"spooling the request body failed: {error.__cause__.strerror}"
        return await handle_trato_error(request, StorageUnavailableError(message))
    code = HTTPStatus(error.status_code).name.lower()
    return build_error_response(error.status_code, code, error.detail, headers=error.headers)


async def handle_integrity_error(_request: Request, error: IntegrityError) -> Response:
    if not isinstance(error.orig, UniqueViolation):
        raise error
    constraint_name = error.orig.diag.constraint_name
    return render_error(IdConflictError(f"the write violates constraint={constraint_name}"))


async def handle_database_error(request: Request, error: Exception) -> Response:
    cause_name = type(error.__cause__ or error).__name__
    message = f"the database operation failed with {cause_name}; retry the request"
    return await handle_trato_error(request, DatabaseUnavailableError(message))


async def handle_unexpected_error(request: Request, _error: Exception) -> Response:
    message = "the server raised an unhandled exception"
    headers = {REQUEST_ID_HEADER: request.scope["request_id"]}
    return build_error_response(500, "internal_error", message, headers=headers)


ERROR_HANDLERS: dict[int | type[Exception], Callable[[Request, Any], Any]] = {
    TratoError: handle_trato_error,
    RequestValidationError: handle_validation_error,
    HTTPException: handle_http_error,
    IntegrityError: handle_integrity_error,
    **dict.fromkeys(TRANSIENT_DATABASE_ERRORS, handle_database_error),
    Exception: handle_unexpected_error,
}
