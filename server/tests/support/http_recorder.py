import socket
from contextlib import asynccontextmanager, contextmanager

from starlette.applications import Starlette
from starlette.responses import Response
from starlette.routing import Route

from tests.support.live_server import serve_app


class HttpRecorder:
    """Keeps the last POST request and answers it with `response`."""

    def __init__(self):
        self.url = None
        self.response = Response()

    async def record_request(self, request):
        self.path, self.headers, self.body = request.url.path, request.headers, await request.body()
        self.response.headers["Connection"] = "close"
        return self.response


@asynccontextmanager
async def run_http_recorder():
    recorder = HttpRecorder()
    app = Starlette(routes=[Route("/{path:path}", recorder.record_request, methods=["POST"])])
    async with serve_app(app) as address:
        recorder.url = f"http://{address}"
        yield recorder


@contextmanager
def reserve_unreachable_url():
    """Yield the URL of a port that is bound but not listening, so it refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"http://127.0.0.1:{bound_socket.getsockname()[1]}"
