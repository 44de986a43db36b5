import asyncio
from contextlib import asynccontextmanager

import uvicorn

from tests.support.polling import wait_until
from wabi.serving import UVICORN_OPTIONS


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free loopback port in this event loop, and yield `host:port`."""
    server = uvicorn.Server(uvicorn.Config(app, host="127.0.0.1", port=0, **UVICORN_OPTIONS))
    server_task = asyncio.create_task(server.serve())
    try:
        await wait_until(lambda: server.started)
        host, port = server.servers[0].sockets[0].getsockname()
        yield f"{host}:{port}"
    finally:
        server.should_exit = True
        await server_task
