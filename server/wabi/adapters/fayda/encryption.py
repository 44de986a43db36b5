"""The message encryption and signature scheme of MOSIP IDA."""

import base64
import hashlib
import secrets
from dataclasses import dataclass

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import padding, rsa
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from jwt import Key, PyJWS

from wabi.adapters.fayda.settings import FaydaSettings

NONCE_BYTE_COUNT = 16
KEY_SEPARATOR = b"#KEY_SPLITTER#"
OAEP_PADDING = padding.OAEP(padding.MGF1(hashes.SHA256()), hashes.SHA256(), label=None)


@dataclass(frozen=True, repr=False)
class FaydaKeys:
    partner_private_key: rsa.RSAPrivateKey
    partner_certificate_der: bytes
    ida_public_key: rsa.RSAPublicKey
    ida_thumbprint: bytes


def load_keys(settings: FaydaSettings) -> FaydaKeys:
    partner_private_key = serialization.load_pem_private_key(
        settings.partner_private_key_file.read_bytes(), password=None
    )
    if not isinstance(partner_private_key, rsa.RSAPrivateKey):
        raise TypeError("FAYDA_PARTNER_PRIVATE_KEY_FILE must contain an RSA key")

    ida_certificate = x509.load_pem_x509_certificate(settings.ida_certificate_file.read_bytes())
    ida_public_key = ida_certificate.public_key()
    if not isinstance(ida_public_key, rsa.RSAPublicKey):
        raise TypeError("FAYDA_IDA_CERTIFICATE_FILE must certify an RSA key")

    certificate = x509.load_pem_x509_certificate(settings.partner_certificate_file.read_bytes())
    return FaydaKeys(
        partner_private_key=partner_private_key,
        partner_certificate_der=certificate.public_bytes(serialization.Encoding.DER),
        ida_public_key=ida_public_key,
        ida_thumbprint=ida_certificate.fingerprint(hashes.SHA256()),
    )


def sign_body(body: bytes, keys: FaydaKeys) -> str:
    """Return the detached JWS (`header..signature`) of `body`."""
    # PyJWT's is_payload_detached selects RFC 7797's unencoded payload, which IDA does not verify.
    compact_jws = PyJWS().encode(
        body,
        Key.load(keys.partner_private_key, "RS256"),
        algorithm="RS256",
        headers={"typ": None, "x5c": [base64.b64encode(keys.partner_certificate_der).decode()]},
    )
    header, _, signature = compact_jws.split(".")
    return f"{header}..{signature}"


def encrypt_request(plaintext: bytes, keys: FaydaKeys) -> dict[str, str]:
    """Return the four fields of a `kyc` request that carry `plaintext`."""
    session_key = AESGCM.generate_key(bit_length=256)
    return {
        "request": encrypt_payload(plaintext, session_key, generate_nonce()),
        "requestHMAC": encrypt_payload(compute_digest(plaintext), session_key, generate_nonce()),
        "requestSessionKey": encode_base64(keys.ida_public_key.encrypt(session_key, OAEP_PADDING)),
        "thumbprint": encode_base64(keys.ida_thumbprint),
    }


def decrypt_identity(identity: str, encrypted_session_key: str | None, keys: FaydaKeys) -> bytes:
    """Decrypt `identity`. IDA 1.2 sends the session key separately; 1.1.5 prepends it."""
    payload = decode_base64(identity)
    if encrypted_session_key:
        wrapped_key = decode_base64(encrypted_session_key)
    else:
        wrapped_key, _, payload = payload.partition(KEY_SEPARATOR)

    session_key = keys.partner_private_key.decrypt(wrapped_key, OAEP_PADDING)
    ciphertext, nonce = payload[:-NONCE_BYTE_COUNT], payload[-NONCE_BYTE_COUNT:]
    return AESGCM(session_key).decrypt(nonce, ciphertext, None)


def encrypt_payload(plaintext: bytes, session_key: bytes, nonce: bytes) -> str:
    return encode_base64(AESGCM(session_key).encrypt(nonce, plaintext, None) + nonce)


def compute_digest(plaintext: bytes) -> bytes:
    return hashlib.sha256(plaintext).hexdigest().upper().encode()


def generate_nonce() -> bytes:
    return secrets.token_bytes(NONCE_BYTE_COUNT)


def encode_base64(data: bytes) -> str:
    return base64.urlsafe_b64encode(data).decode()


def decode_base64(text: str) -> bytes:
    """Decode either base64 alphabet, with or without padding, since IDA sends all four forms."""
    unpadded_text = "".join(text.split()).rstrip("=").replace("-", "+").replace("_", "/")
    return base64.b64decode(unpadded_text + "=" * (-len(unpadded_text) % 4))
