"""Builders of the certificates and biometric records that Fayda issues."""

import struct
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import rsa


class KeyPair(NamedTuple):
    private_key: rsa.RSAPrivateKey
    certificate: x509.Certificate


def generate_key_pair(common_name):
    private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    name = x509.Name.from_rfc4514_string(f"CN={common_name}")
    certificate = x509.CertificateBuilder(
        issuer_name=name,
        subject_name=name,
        public_key=private_key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=datetime.now(UTC),
        not_valid_after=datetime.now(UTC) + timedelta(days=1),
    ).sign(private_key, hashes.SHA256())
    return KeyPair(private_key, certificate)


def build_face_record(image, *, quality_count=1, landmark_count=2):
    """Return an ISO/IEC 19794-5:2011 record whose other fields are filler."""
    record = bytearray(b"\xee" * (68 + 5 * quality_count + 8 * landmark_count))
    record[:8] = b"FAC\x00030\x00"
    record[35] = quality_count
    struct.pack_into(">H", record, 36 + 5 * quality_count, landmark_count)
    struct.pack_into(">I", record, 64 + 5 * quality_count + 8 * landmark_count, len(image))
    return bytes(record) + image


def build_cbeff_document(encoded_face_record):
    return f"""<BIR xmlns="http://standards.iso.org/iso-iec/19785/-3/ed-2/">
        <BIR><BDBInfo><Type>Iris</Type></BDBInfo><BDB>SUlSAA==</BDB></BIR>
        <BIR><BDBInfo><Type>Face</Type></BDBInfo><BDB>{encoded_face_record}</BDB></BIR>
    </BIR>"""
