from collections.abc import Mapping

from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel

from trato.errors import TratoError


def build_error_response(
    status: int,
    code: str,
    message: str,
    *,
    details: Mapping[str, object] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    json_details = {to_camel(name): value for name, value in (details or {}).items()}
    body = {"error": {"code": code, "message": message, "details": json_details}}
    return JSONResponse(body, status, headers)


def render_error(error: TratoError) -> JSONResponse:
    return build_error_response(
        error.status, error.code, str(error), details=error.details, headers=error.headers
    )
