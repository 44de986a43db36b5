"""The uvicorn options of every entry point."""

from typing import Any

from wabi.core.body_limit import MAX_JSON_BYTES

UVICORN_OPTIONS: dict[str, Any] = {
    "ws": "websockets-sansio",
    "ws_max_size": MAX_JSON_BYTES,
    # Compression would double the memory of a socket, and frames are small.
    "ws_per_message_deflate": False,
    # uvicorn's access log has client addresses and query strings.
    "access_log": False,
    "log_config": None,
}
