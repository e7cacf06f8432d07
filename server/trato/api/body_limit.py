from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from trato.api.error_responses import render_error
from trato.errors import TooLargeError

MAX_JSON_BYTES = 256 * 1024
MAX_UPLOAD_BYTES = 15 * 1024 * 1024
UPLOAD_PATH = "/files"


class BodyLimitMiddleware:
    """Applies Starlette's body limit per path, with the API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await self._select_app(scope)(scope, receive, send)

    def _select_app(self, scope: Scope) -> ASGIApp:
        if scope["type"] != "http":
            return self._app
        max_bytes = _get_max_bytes(scope)
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            return render_error(build_body_limit_error(scope))
        return RequestBodyLimitMiddleware(self._app, max_bytes)


def build_body_limit_error(scope: Scope) -> TooLargeError:
    max_bytes = _get_max_bytes(scope)
    return TooLargeError(f"the body exceeds the limit of {max_bytes} bytes", max_bytes=max_bytes)


def _get_max_bytes(scope: Scope) -> int:
    return MAX_UPLOAD_BYTES if scope["path"] == UPLOAD_PATH else MAX_JSON_BYTES
