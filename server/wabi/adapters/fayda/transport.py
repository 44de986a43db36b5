from collections.abc import Sequence
from ssl import SSLContext
from urllib.parse import quote

import httpx


class SecretPathTransport(httpx.AsyncHTTPTransport):
    """Appends `secret_segments` to the path of each request as it is sent.

    IDA takes credentials in the URL, and httpx copies a request's URL into its log records and
    exceptions. Both are created above the transport, so they see the URL without the credentials.
    """

    def __init__(self, *, secret_segments: Sequence[str], ssl_context: SSLContext) -> None:
        super().__init__(verify=ssl_context)
        self._secret_path = "".join(f"/{quote(segment, safe='')}" for segment in secret_segments)

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        return await super().handle_async_request(
            httpx.Request(
                request.method,
                f"{request.url}{self._secret_path}",
                headers=request.headers,
                stream=request.stream,
                extensions=request.extensions,
            )
        )
