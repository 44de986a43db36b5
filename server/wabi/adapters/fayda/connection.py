"""Authenticated HTTP requests to IDA."""

from datetime import timedelta
from http import HTTPStatus

import httpx

from wabi.adapters.fayda.errors import ResponseTimeoutError, report_outage
from wabi.adapters.fayda.settings import FaydaSettings
from wabi.adapters.fayda.transport import SecretPathTransport
from wabi.core.clock import get_current_time
from wabi.verification.id_checker import IssuerUnavailableError

TOKEN_PATH = "/v1/authmanager/authenticate/clientidsecretkey"
# A status request waits for the availability probe, which is a token request.
PROBE_TIMEOUT_SECONDS = 5
PROBE_INTERVAL = timedelta(seconds=30)


def format_current_time() -> str:
    return get_current_time().isoformat(timespec="milliseconds").replace("+00:00", "Z")


class FaydaConnection:
    def __init__(self, settings: FaydaSettings) -> None:
        self._settings = settings
        self._ssl_context = httpx.create_ssl_context()
        self._token = ""
        self._is_available = True
        self._next_probe_time = get_current_time()

    async def check_availability(self) -> bool:
        """Probe the issuer at most once per `PROBE_INTERVAL`; other calls get the last result."""
        if get_current_time() >= self._next_probe_time:
            self._next_probe_time = get_current_time() + PROBE_INTERVAL
            try:
                await self._renew_token(PROBE_TIMEOUT_SECONDS)
                self._is_available = True
            except IssuerUnavailableError:
                self._is_available = False
        return self._is_available

    async def post_operation(self, operation: str, *, body: bytes, signature: str) -> bytes:
        if not self._token:
            await self._renew_token(self._settings.timeout_seconds)
        response = await self._send_operation(operation, body, signature)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            await self._renew_token(self._settings.timeout_seconds)
            response = await self._send_operation(operation, body, signature)
        if not response.is_success:
            raise report_outage(f"{operation} returned HTTP {response.status_code}")
        return response.content

    async def _send_operation(self, operation: str, body: bytes, signature: str) -> httpx.Response:
        transport = SecretPathTransport(
            secret_segments=[
                self._settings.misp_license_key.get_secret_value(),
                self._settings.partner_id,
                self._settings.partner_api_key.get_secret_value(),
            ],
            ssl_context=self._ssl_context,
        )
        headers = {
            "Authorization": self._token,
            "Content-Type": "application/json",
            "Signature": signature,
        }
        try:
            async with self._create_client(transport, self._settings.timeout_seconds) as client:
                return await client.post(
                    f"/idauthentication/v1/{operation}", content=body, headers=headers
                )
        except httpx.HTTPError as error:
            outage_error = report_outage(f"{operation} raised {type(error).__name__}")
            if isinstance(error, httpx.ReadTimeout):
                raise ResponseTimeoutError from None
            raise outage_error from None

    async def _renew_token(self, timeout_seconds: float) -> None:
        request = {
            "id": "fayda.identity.auth",
            "version": "1.0",
            "requesttime": format_current_time(),
            "request": {
                "clientId": self._settings.client_id,
                "secretKey": self._settings.client_secret.get_secret_value(),
                "appId": self._settings.app_id,
            },
        }
        transport = httpx.AsyncHTTPTransport(verify=self._ssl_context)
        try:
            async with self._create_client(transport, timeout_seconds) as client:
                response = await client.post(TOKEN_PATH, json=request)
        except httpx.HTTPError as error:
            raise report_outage(f"the token request raised {error!r}") from None
        if "Authorization" not in response.headers:
            raise report_outage(f"the token request returned HTTP {response.status_code}, no token")
        self._token = response.headers["Authorization"]

    def _create_client(
        self, transport: httpx.AsyncHTTPTransport, timeout_seconds: float
    ) -> httpx.AsyncClient:
        return httpx.AsyncClient(
            base_url=str(self._settings.base_url), transport=transport, timeout=timeout_seconds
        )
