"""How uvicorn runs the application."""

import gc
from asyncio import TimerHandle
from contextlib import ExitStack
from ipaddress import ip_network
from typing import Annotated, Any

import uvicorn
from pydantic import Field, IPvAnyNetwork, PositiveInt
from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol

from trato.logs import LogLevel, configure_logging
from trato.metrics import serve_metrics
from trato.settings import CommaSeparated, Settings

MAX_SOCKET_MESSAGE_BYTES = 16 * 1024
SOCKET_WRITE_TIMEOUT_SECONDS = 10
GC_ALLOCATION_THRESHOLD = 50_000
# A worker answers no ping while it imports. On a busy machine, uvicorn's default of 5 s would
# kill each new worker before it starts.
WORKER_PING_TIMEOUT_SECONDS = 40

Port = Annotated[int, Field(ge=1, le=65535)]


class ServingSettings(Settings):
    bind_address: str = "127.0.0.1"
    port: Port = 8000
    worker_count: PositiveInt = 2
    # The peers whose X-Forwarded-For header sets the client's IP address.
    trusted_proxies: CommaSeparated[IPvAnyNetwork] = (ip_network("127.0.0.1"), ip_network("::1"))
    log_level: LogLevel = "info"
    metrics_bind_address: str = "127.0.0.1"
    metrics_port: Port | None = None


class WriteTimeoutSocketProtocol(WebSocketsSansIOProtocol):
    """Aborts a socket whose peer has stopped reading. Closing it would wait for that peer."""

    _abort_timer: TimerHandle

    def pause_writing(self) -> None:
        super().pause_writing()
        self._abort_timer = self.loop.call_later(SOCKET_WRITE_TIMEOUT_SECONDS, self.transport.abort)

    def resume_writing(self) -> None:
        super().resume_writing()
        self._abort_timer.cancel()


# The uvicorn options of every entry point.
UVICORN_OPTIONS: dict[str, Any] = {
    "ws": WriteTimeoutSocketProtocol,
    "ws_max_size": MAX_SOCKET_MESSAGE_BYTES,
    # Compression doubles the memory of a socket.
    "ws_per_message_deflate": False,
    # Uvicorn's access log would hold share tokens and address queries.
    "access_log": False,
    "server_header": False,
    # Longer than a proxy's usual 60 s, so that the proxy never reuses a closing connection.
    "timeout_keep_alive": 75,
    "timeout_graceful_shutdown": 15,
}


def configure_worker(log_level: LogLevel) -> None:
    """Set up logging and garbage collection, once the application's modules are imported."""
    configure_logging(log_level)
    # With the default of 700, a worker with 5,000 sockets often pauses for a full collection.
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    gc.freeze()


def run_workers(factory_path: str, settings: ServingSettings) -> None:
    """Serve the application that `factory_path` builds in each worker, until SIGTERM or SIGINT.

    A worker is a new interpreter, so the factory must call `configure_worker`.
    """
    configure_logging(settings.log_level)
    with ExitStack() as stack:
        if settings.metrics_port:
            address, port = settings.metrics_bind_address, settings.metrics_port
            stack.enter_context(serve_metrics(address, port, worker_count=settings.worker_count))
        uvicorn.run(
            factory_path,
            factory=True,
            host=settings.bind_address,
            port=settings.port,
            workers=settings.worker_count,
            forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
            log_config=None,
            log_level=settings.log_level,
            timeout_worker_healthcheck=WORKER_PING_TIMEOUT_SECONDS,
            **UVICORN_OPTIONS,
        )
