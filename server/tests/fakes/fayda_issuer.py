"""A MOSIP IDA server on a loopback port.

It verifies signatures and decrypts requests with code of its own, so that a mistake in the client's
encryption cannot cancel itself out.
"""

import base64
import hashlib
import json
import re
import secrets
import threading
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from cryptography import x509
from cryptography.exceptions import InvalidSignature, InvalidTag
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import padding
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from tests.fakes.fayda_records import build_cbeff_document, build_face_record

ISSUER_CODE = "482913"
CLIENT_CREDENTIALS = {"clientId": "wabi", "secretKey": "client-secret-7f3a", "appId": "partner"}
MISP_LICENSE_KEY = "license-key-91bc"
PARTNER_ID = "wabi-partner"
PARTNER_API_KEY = "api-key-55de"

TOKEN_PATH = "/v1/authmanager/authenticate/clientidsecretkey"
OPERATION_PATHS = {
    f"/idauthentication/v1/{name}/{MISP_LICENSE_KEY}/{PARTNER_ID}/{PARTNER_API_KEY}": name
    for name in ("otp", "kyc")
}
OAEP = padding.OAEP(mgf=padding.MGF1(hashes.SHA256()), algorithm=hashes.SHA256(), label=None)


@dataclass
class Holder:
    dob: str
    photo: bytes | None


class IdaRefusalError(Exception):
    """Its argument is the IDA error code."""


def require_condition(condition, error_code):
    if not condition:
        raise IdaRefusalError(error_code)


def encode_unpadded(data):
    return base64.urlsafe_b64encode(data).decode().rstrip("=")


class LoopbackIssuer(ThreadingHTTPServer):
    def __init__(self, *, ida_key_pair, partner_certificate):
        super().__init__(("127.0.0.1", 0), IssuerRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.ida_key_pair = ida_key_pair
        self.partner_certificate = partner_certificate
        self.holders = {}
        self.ida_version = "1.2"
        self.forced_error_code = None
        self.forced_response = None
        self.drops_connections = False
        self.valid_tokens = set()
        self.open_transactions = set()
        self.operation_received = threading.Event()
        self.response_allowed = threading.Event()
        self.response_allowed.set()

    def build_response(self, path, headers, body):
        """Return the status code, headers and body that answer a POST request."""
        if path in OPERATION_PATHS:
            self.operation_received.set()
            self.response_allowed.wait()
        if self.forced_response:
            return self.forced_response
        if path == TOKEN_PATH:
            return 200, self.issue_token(json.loads(body)), b"{}"
        if path not in OPERATION_PATHS:
            return 404, {}, b""
        if headers["Authorization"] not in self.valid_tokens:
            return 401, {}, b""

        request = json.loads(body)
        try:
            self.verify_signature(headers["Signature"], body)
            result = {"response": self.run_operation(OPERATION_PATHS[path], request)}
        except IdaRefusalError as error:
            message = f"Request for {request['individualId']} was refused"
            result = {"errors": [{"errorCode": str(error), "errorMessage": message}]}
        return 200, {}, json.dumps({"response": None, "errors": None} | result).encode()

    def issue_token(self, request):
        if request["request"] != CLIENT_CREDENTIALS:
            return {}
        token = secrets.token_hex()
        self.valid_tokens.add(token)
        return {"Authorization": token}

    def verify_signature(self, detached_jws, body):
        encoded_header, signature = detached_jws.split("..")
        header = json.loads(base64.urlsafe_b64decode(f"{encoded_header}=="))
        certificate = x509.load_der_x509_certificate(base64.b64decode(header["x5c"][0]))
        require_condition(header["alg"] == "RS256", "IDA-MPA-001")
        require_condition(certificate == self.partner_certificate, "IDA-MPA-001")
        try:
            certificate.public_key().verify(
                base64.urlsafe_b64decode(f"{signature}=="),
                f"{encoded_header}.{encode_unpadded(body)}".encode(),
                padding.PKCS1v15(),
                hashes.SHA256(),
            )
        except InvalidSignature as error:
            raise IdaRefusalError("IDA-MPA-001") from error

    def run_operation(self, operation, request):
        request_age = datetime.now(UTC) - datetime.fromisoformat(request["requestTime"])
        require_condition(re.search(r":\d\d\.\d{3}Z$", request["requestTime"]), "IDA-MLC-009")
        require_condition(request_age.total_seconds() <= 60, "IDA-MLC-001")
        require_condition(request["id"] == f"fayda.identity.{operation}", "IDA-MLC-009")
        require_condition(re.fullmatch("[A-Za-z0-9]{10}", request["transactionID"]), "IDA-MLC-009")
        require_condition(not self.forced_error_code, self.forced_error_code)
        require_condition(request["individualId"] in self.holders, "IDA-MLC-018")

        transaction = (request["individualId"], request["transactionID"])
        if operation == "otp":
            require_condition(request["otpChannel"] == ["PHONE"], "IDA-MLC-009")
            self.open_transactions.add(transaction)
            return {"maskedMobile": "XXXXXXX567"}

        require_condition(request["consentObtained"], "IDA-MLC-012")
        factors = self.decrypt_factors(request)
        require_condition(transaction in self.open_transactions, "IDA-OTA-003")
        require_condition(factors["otp"] == ISSUER_CODE, "IDA-OTA-004")
        self.open_transactions.remove(transaction)
        holder = self.holders[request["individualId"]]
        require_condition(factors["demographics"]["dob"] == holder.dob, "IDA-DEA-001")
        return {"kycStatus": True} | self.encrypt_identity(holder)

    def decrypt_factors(self, request):
        private_key, certificate = self.ida_key_pair
        thumbprint, wrapped_key, payload, digest_payload = (
            base64.urlsafe_b64decode(request[name])
            for name in ("thumbprint", "requestSessionKey", "request", "requestHMAC")
        )
        require_condition(thumbprint == certificate.fingerprint(hashes.SHA256()), "IDA-MPA-003")
        try:
            cipher = AESGCM(private_key.decrypt(wrapped_key, OAEP))
            plaintext = cipher.decrypt(payload[-16:], payload[:-16], None)
            digest = cipher.decrypt(digest_payload[-16:], digest_payload[:-16], None).decode()
        except (ValueError, InvalidTag) as error:
            raise IdaRefusalError("IDA-MPA-003") from error
        require_condition(digest == hashlib.sha256(plaintext).hexdigest().upper(), "IDA-MPA-016")
        return json.loads(plaintext)

    def encrypt_identity(self, holder):
        identity = {"dob": holder.dob}
        if holder.photo:
            record = base64.b64encode(build_face_record(holder.photo)).decode()
            is_legacy = self.ida_version == "1.1.5"
            identity |= {"Face": build_cbeff_document(record)} if is_legacy else {"photo": record}

        key, nonce = secrets.token_bytes(32), secrets.token_bytes(16)
        payload = AESGCM(key).encrypt(nonce, json.dumps(identity).encode(), None) + nonce
        wrapped_key = self.partner_certificate.public_key().encrypt(key, OAEP)
        if self.ida_version == "1.1.5":
            return {"identity": encode_unpadded(wrapped_key + b"#KEY_SPLITTER#" + payload)}
        return {"identity": encode_unpadded(payload), "sessionKey": encode_unpadded(wrapped_key)}


class IssuerRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        request_body = self.rfile.read(int(self.headers["Content-Length"]))
        if self.server.drops_connections:
            return
        status_code, headers, body = self.server.build_response(
            self.path, self.headers, request_body
        )
        # A client that timed out has closed its connection.
        with suppress(ConnectionError):
            self.send_response_only(status_code)
            for name, value in headers.items():
                self.send_header(name, value)
            self.end_headers()
            self.wfile.write(body)
