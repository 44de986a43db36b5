import pytest

from wabi.adapters.fayda.encryption import compute_digest, decode_base64, encrypt_payload

# The expected values of this vector agree with MOSIP's ida-auth-sdk.
SESSION_KEY = bytes(range(32))
PLAINTEXT = (
    b'{"timestamp":"2027-01-08T10:00:00.000Z","otp":"123456","demographics":{"dob":"1995/03/21"}}'
)


def test_request_matches_the_test_vector():
    assert encrypt_payload(PLAINTEXT, SESSION_KEY, nonce=bytes(range(16))) == (
        "HE7UH1SBOVz8kqsLb4Yeg2aERpFWoON7EA99777J9vpYUbnETRry4sBGQibDDMdDZUN-b7o2bKPE2Mt0hlkj"
        "9nuCGNfiXvy9Wz7CFEhdZI3itimc3RJ9s6QTX_USQOGjDwVWPJKfWDIv6QoAAQIDBAUGBwgJCgsMDQ4P"
    )


def test_request_digest_matches_the_test_vector():
    assert encrypt_payload(compute_digest(PLAINTEXT), SESSION_KEY, nonce=bytes(range(16, 32))) == (
        "zht7It5IeJpbSdpQhpgnRYm9J5sJTTD0TDf--BrOyGcrb8DQ_No9qPrEi15o6wWqoBG3rEKxwQ9xNGF7yHHK"
        "lD2UNaWaMOD222hNTLYOYo8QERITFBUWFxgZGhscHR4f"
    )


@pytest.mark.parametrize("text", ["+/+/AQ==", "+/+/AQ", "-_-_AQ==", "-_-_AQ", "+/+/\n  AQ==\n"])
def test_decode_base64_accepts_each_form(text):
    assert decode_base64(text) == b"\xfb\xff\xbf\x01"
