"""Extraction of the holder's photo from a decrypted eKYC identity."""

import logging
import struct
from collections.abc import Mapping
from typing import Any

from defusedxml import ElementTree

from wabi.adapters.fayda.encryption import decode_base64

logger = logging.getLogger(__name__)

# Layout of an ISO/IEC 19794-5:2011 face record, in bytes.
RECORD_SIGNATURE = b"FAC\0"
QUALITY_COUNT_OFFSET = 35
QUALITY_BLOCK_SIZE = 5
FACIAL_INFORMATION_SIZE = 17
LANDMARK_BLOCK_SIZE = 8
IMAGE_INFORMATION_SIZE = 11


def extract_photo(identity: Mapping[str, Any]) -> bytes | None:
    """Return the encoded image in `identity`, or None if it has no readable face record.

    The issuer has already consumed the one-time code, so a malformed record must not fail the call.
    """
    try:
        encoded_record = find_face_record(identity)
        return parse_face_record(decode_base64(encoded_record)) if encoded_record else None
    except (ValueError, struct.error, ElementTree.ParseError) as error:
        logger.warning("Fayda returned an unreadable face record: %s", type(error).__name__)
        return None


def find_face_record(identity: Mapping[str, Any]) -> str | None:
    """Return the base64 record, which IDA 1.1.5 wraps in CBEFF XML and IDA 1.2 does not."""
    if not identity.get("Face"):
        return identity.get("photo") or identity.get("face")

    for record in ElementTree.fromstring(identity["Face"]).iterfind(".//{*}BIR"):
        if record.findtext("{*}BDBInfo/{*}Type", default="").strip().lower() == "face":
            return record.findtext("{*}BDB")
    return None


def parse_face_record(record: bytes) -> bytes:
    if not record.startswith(RECORD_SIGNATURE):
        raise ValueError(f"record must start with {RECORD_SIGNATURE!r}")

    (quality_count,) = struct.unpack_from(">B", record, QUALITY_COUNT_OFFSET)
    offset = QUALITY_COUNT_OFFSET + 1 + quality_count * QUALITY_BLOCK_SIZE
    (landmark_count,) = struct.unpack_from(">H", record, offset)
    offset += FACIAL_INFORMATION_SIZE + landmark_count * LANDMARK_BLOCK_SIZE
    offset += IMAGE_INFORMATION_SIZE
    (image_size,) = struct.unpack_from(">I", record, offset)

    image = record[offset + 4 :][:image_size]
    if len(image) != image_size:
        raise ValueError(f"record declares {image_size} image bytes but contains {len(image)}")
    return image
