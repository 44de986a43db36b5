import os
import secrets
from unittest.mock import patch

import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from tests.fakes.fayda_records import generate_key_pair
from tests.production.environment import ALL_NAMES, REQUIRED_NAMES, TOKEN_KEY


@pytest.fixture(scope="module")
def pem_path(tmp_path_factory):
    private_key, certificate = generate_key_pair("partner")
    path = tmp_path_factory.mktemp("keys") / "partner.pem"
    key_pem = private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path.write_bytes(key_pem + certificate.public_bytes(Encoding.PEM))
    return path


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch, tmp_path_factory, database_url, pem_path):
    directory = tmp_path_factory.mktemp("installation")
    monkeypatch.chdir(directory)
    environment = dict.fromkeys(ALL_NAMES, "") | {
        name: str(pem_path) if name.endswith("_FILE") else secrets.token_hex(32)
        for name in REQUIRED_NAMES
    }
    environment |= {
        "DATABASE_URL": database_url,
        "STORAGE_URL": str(directory),
        "TOKEN_KEY": TOKEN_KEY,
        "KANNEL_URL": "http://kannel.invalid",
        "KANNEL_SENDER": "Wabi",
        "FAYDA_BASE_URL": "https://fayda.invalid",
        "SMTP_SENDER": "server@wabi.et",
        "MODERATOR_EMAILS": "abeba@wabi.et",
    }
    with patch.dict(os.environ, environment):
        yield
