"""A request id, a log entry and metrics for each request and socket."""

import secrets
from collections.abc import Sequence
from time import perf_counter

import structlog
from fastapi.routing import iter_route_contexts
from starlette.routing import BaseRoute
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from trato.metrics import OPEN_SOCKETS, REQUEST_DURATION

REQUEST_ID_HEADER = "x-request-id"
REQUEST_ID_BYTES = 8
UNMATCHED_ROUTE = "unmatched"

logger = structlog.get_logger()


class TelemetryMiddleware:
    """Records route templates, because paths and queries hold share tokens and addresses."""

    def __init__(self, app: ASGIApp, routes: Sequence[BaseRoute]) -> None:
        self._app = app
        self._templates_by_endpoint = {
            route.endpoint: route.path for route in iter_route_contexts(routes) if route.methods
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            await self._record_request(scope, receive, send)
        elif scope["type"] == "websocket":
            await self._record_socket(scope, receive, send)
        else:
            await self._app(scope, receive, send)

    async def _record_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        id_header = (REQUEST_ID_HEADER.encode(), _assign_request_id(scope).encode())
        # The response to an unhandled exception is sent outside this middleware.
        status = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [*message["headers"], id_header]
            await send(message)

        started_at = perf_counter()
        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            duration_seconds = perf_counter() - started_at
            route = self._templates_by_endpoint.get(scope.get("endpoint"), UNMATCHED_ROUTE)
            REQUEST_DURATION.labels(scope["method"], route, status).observe(duration_seconds)
            logger.info(
                "request_finished",
                method=scope["method"],
                route=route,
                status=status,
                duration_ms=round(duration_seconds * 1000, 1),
            )

    async def _record_socket(self, scope: Scope, receive: Receive, send: Send) -> None:
        _assign_request_id(scope)
        started_at = perf_counter()
        with OPEN_SOCKETS.track_inprogress():
            await self._app(scope, receive, send)
        logger.info("socket_closed", duration_ms=round((perf_counter() - started_at) * 1000))


def _assign_request_id(scope: Scope) -> str:
    """Generate the id. One taken from a header would let clients write to the log."""
    request_id = secrets.token_hex(REQUEST_ID_BYTES)
    scope["request_id"] = request_id
    structlog.contextvars.bind_contextvars(request_id=request_id)
    return request_id
