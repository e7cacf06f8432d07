from typing import Any

MAX_SOCKET_MESSAGE_BYTES = 16 * 1024

# The uvicorn options of every entry point.
UVICORN_OPTIONS: dict[str, Any] = {
    "ws_max_size": MAX_SOCKET_MESSAGE_BYTES,
    # Compression doubles the memory of a socket.
    "ws_per_message_deflate": False,
    # Uvicorn's access log would hold share tokens and address queries.
    "access_log": False,
    "server_header": False,
    "timeout_graceful_shutdown": 15,
}
