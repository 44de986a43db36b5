"""The two IDA operations: `otp` sends a code, and `kyc` exchanges it for the holder's record."""

import json
import secrets
from datetime import date
from typing import Any

from cryptography.exceptions import InvalidTag

from wabi.adapters.fayda.connection import FaydaConnection, format_current_time
from wabi.adapters.fayda.encryption import decrypt_identity, encrypt_request, load_keys, sign_body
from wabi.adapters.fayda.errors import report_outage
from wabi.adapters.fayda.photo import extract_photo
from wabi.adapters.fayda.responses import IdaResult, parse_response
from wabi.adapters.fayda.settings import FaydaSettings


def generate_transaction_id() -> str:
    """Return the 10 alphanumeric characters that link an `otp` call to its `kyc` call."""
    return secrets.token_hex(5)


class FaydaClient:
    def __init__(self, settings: FaydaSettings) -> None:
        self.connection = FaydaConnection(settings)
        self._settings = settings
        self._keys = load_keys(settings)

    async def send_code(self, *, transaction_id: str, id_number: str) -> str | None:
        """Return the masked number of the phone that receives the code."""
        fields = {"otpChannel": ["PHONE"]}
        result = await self._call_operation("otp", transaction_id, id_number, fields)
        return result.masked_mobile

    async def fetch_registry_photo(
        self, *, transaction_id: str, id_number: str, dob: date, code: str
    ) -> bytes | None:
        """Authenticate with `code` and `dob`. Return None if the record has no photo."""
        factors = {
            "timestamp": format_current_time(),
            "otp": code,
            "demographics": {"dob": f"{dob:%Y/%m/%d}"},
        }
        fields = {
            "specVersion": "1.0",
            "consentObtained": True,
            "requestedAuth": {"otp": True, "demo": True, "bio": False},
            **encrypt_request(json.dumps(factors).encode(), self._keys),
        }
        result = await self._call_operation("kyc", transaction_id, id_number, fields)
        if not result.kyc_status:
            raise report_outage("kycStatus is false without an error code")
        if not result.identity:
            return None
        try:
            identity = json.loads(decrypt_identity(result.identity, result.session_key, self._keys))
        except (ValueError, InvalidTag):
            raise report_outage("identity does not decrypt with the partner key") from None
        return extract_photo(identity)

    async def _call_operation(
        self, operation: str, transaction_id: str, id_number: str, fields: dict[str, Any]
    ) -> IdaResult:
        request = {
            "id": f"fayda.identity.{operation}",
            "version": "1.0",
            "requestTime": format_current_time(),
            "transactionID": transaction_id,
            "individualId": id_number,
            "individualIdType": self._settings.individual_id_type,
            "env": self._settings.environment,
            "domainUri": self._settings.domain_uri,
            **fields,
        }
        body = json.dumps(request).encode()
        response_body = await self.connection.post_operation(
            operation, body=body, signature=sign_body(body, self._keys)
        )
        return parse_response(response_body)
