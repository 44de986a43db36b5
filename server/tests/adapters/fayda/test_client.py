import logging
import traceback
from datetime import date

import pytest

from tests.fakes.fayda_issuer import (
    CLIENT_CREDENTIALS,
    ISSUER_CODE,
    MISP_LICENSE_KEY,
    PARTNER_API_KEY,
)
from tests.support.verification import PASSING_ID_NUMBER
from wabi.adapters.fayda.client import FaydaClient, generate_transaction_id
from wabi.adapters.fayda.errors import IdRejectedError
from wabi.core.errors import ApiError
from wabi.verification.id_checker import IssuerUnavailableError

TRANSACTION = {"transaction_id": generate_transaction_id(), "id_number": PASSING_ID_NUMBER}
OUTAGES = [
    pytest.param("forced_error_code", "IDA-MPA-009", id="unknown error code"),
    pytest.param("forced_response", (502, {}, b"Bad Gateway"), id="HTTP 502"),
    pytest.param("forced_response", (401, {"Authorization": "refused"}, b""), id="repeated 401"),
    pytest.param("forced_response", (401, {}, b""), id="token refused"),
    pytest.param("forced_response", (200, {}, b"<html>"), id="not JSON"),
    pytest.param("forced_response", (200, {}, b'{"response":null}'), id="empty response"),
    pytest.param("drops_connections", True, id="dropped connection"),
]


@pytest.fixture
async def fayda_client(fayda_settings):
    """A client that has a token."""
    fayda_client = FaydaClient(fayda_settings)
    await fayda_client.connection.check_availability()
    return fayda_client


async def authenticate_holder(fayda_client):
    await fayda_client.send_code(**TRANSACTION)
    return await fayda_client.fetch_registry_photo(
        **TRANSACTION, dob=date(1995, 3, 21), code=ISSUER_CODE
    )


async def test_send_code_returns_the_masked_phone(fayda_settings):
    assert await FaydaClient(fayda_settings).send_code(**TRANSACTION) == "XXXXXXX567"


@pytest.mark.parametrize("ida_version", ["1.1.5", "1.2"])
async def test_authentication_returns_the_registry_photo(fayda_client, issuer, holder, ida_version):
    issuer.ida_version = ida_version

    assert await authenticate_holder(fayda_client) == holder.photo


async def test_expired_token_is_renewed_once_and_reused(fayda_client, issuer):
    issuer.valid_tokens.clear()

    await authenticate_holder(fayda_client)

    assert len(issuer.valid_tokens) == 1


@pytest.mark.parametrize(
    ("error_code", "expected_reason"),
    [
        *((f"IDA-MLC-{number:03}", "id_not_found") for number in (2, 18, 26, 27, 28, 29)),
        *((f"IDA-MLC-{number:03}", "id_inactive") for number in (3, 10, 19, 22)),
        ("IDA-DEA-001", "dob_mismatch"),
        ("IDA-MLC-014", "issuer_phone_missing"),
    ],
)
async def test_verdict_on_the_id_is_a_rejection(fayda_client, issuer, error_code, expected_reason):
    issuer.forced_error_code = error_code

    with pytest.raises(IdRejectedError, match=expected_reason):
        await authenticate_holder(fayda_client)


@pytest.mark.parametrize(
    ("error_code", "expected_refusal"),
    [
        ("IDA-OTA-004", (400, "wrong_code")),
        *((f"IDA-OTA-{number:03}", (400, "code_expired")) for number in (3, 12)),
        *((f"IDA-OTA-{number:03}", (429, "issuer_code_limit")) for number in (1, 6, 7, 13)),
    ],
)
async def test_code_error_is_a_refusal(fayda_client, issuer, error_code, expected_refusal):
    issuer.forced_error_code = error_code

    with pytest.raises(ApiError) as raised:
        await authenticate_holder(fayda_client)

    assert (raised.value.status_code, raised.value.code) == expected_refusal


@pytest.mark.parametrize(("attribute", "value"), OUTAGES)
async def test_outage_is_reported_without_secrets(fayda_client, issuer, caplog, attribute, value):
    caplog.set_level(logging.DEBUG)
    setattr(issuer, attribute, value)

    with pytest.raises(IssuerUnavailableError) as raised:
        await authenticate_holder(fayda_client)

    output = caplog.text + "".join(traceback.format_exception(raised.value))
    secrets = (
        PASSING_ID_NUMBER,
        MISP_LICENSE_KEY,
        PARTNER_API_KEY,
        CLIENT_CREDENTIALS["secretKey"],
    )
    assert "Fayda is unavailable" in output
    assert [secret for secret in secrets if secret in output] == []


@pytest.mark.parametrize(
    "body",
    [
        b'{"response": {"kycStatus": false}, "errors": []}',
        b'{"response": {"kycStatus": true, "identity": "AAAA", "sessionKey": "AAAA"}}',
    ],
)
async def test_unconfirmed_or_undecryptable_identity_is_an_outage(fayda_client, issuer, body):
    issuer.forced_response = (200, {}, body)

    with pytest.raises(IssuerUnavailableError):
        await authenticate_holder(fayda_client)


async def test_signature_with_another_key_is_logged(fayda_settings, issuer, ida_key_pair, caplog):
    fayda_settings.partner_certificate_file = fayda_settings.ida_certificate_file
    issuer.partner_certificate = ida_key_pair.certificate

    with pytest.raises(IssuerUnavailableError):
        await authenticate_holder(FaydaClient(fayda_settings))

    assert "IDA-MPA-001" in caplog.text


async def test_outdated_ida_certificate_is_logged(fayda_client, issuer, partner_key_pair, caplog):
    issuer.ida_key_pair = partner_key_pair

    with pytest.raises(IssuerUnavailableError):
        await authenticate_holder(fayda_client)

    assert "IDA-MPA-003" in caplog.text
