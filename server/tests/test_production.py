import os
import re
import runpy
import secrets
from pathlib import Path
from unittest.mock import patch
from uuid import uuid4

import httpx
import pytest
from click.testing import CliRunner
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dev.databases import replace_database_name
from dev.settings import DevSettings
from tests.fakes.fayda_records import generate_key_pair
from wabi.cli import run_command
from wabi.production import SETTINGS_CLASSES, load_settings_and_adapters

ENV_EXAMPLE = (Path(__file__).parents[1] / ".env.example").read_text()
REQUIRED_NAMES = re.findall(r"^(\w+)=", ENV_EXAMPLE, re.M)
ALL_NAMES = re.findall(r"(\w+)=", ENV_EXAMPLE)
TOKEN_KEY = "5b1e9c0d7a34f8626d90c3be17a5f4e8"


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


def get_refusal():
    with pytest.raises(SystemExit) as exit_info:
        load_settings_and_adapters()
    return exit_info.value.code


def list_refused_names():
    return re.findall(r"^  (\w+): ", get_refusal(), re.M)


def test_names_every_missing_setting():
    os.environ.update(dict.fromkeys(REQUIRED_NAMES, ""))

    assert sorted(list_refused_names()) == sorted(REQUIRED_NAMES)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("TOKEN_KEY", "7f3a91bc"),
        ("TOKEN_KEY", "password" * 5),
        ("ID_HASH_KEY", TOKEN_KEY),
        ("ID_HASH_KEY", DevSettings.model_fields["id_hash_key"].default.get_secret_value()),
        ("SUPPORT_CONTACT", DevSettings.model_fields["support_contact"].default),
        ("DATABASE_URL", "sqlite:///wabi.db"),
        ("STORAGE_URL", "memory://files"),
        ("STORAGE_URL", "var/storage"),
        ("CELERY_BROKER_URL", "memory://"),
        ("KANNEL_PASSWORD", "changeme"),
        ("FAYDA_BASE_URL", "http://fayda.invalid"),
        ("FAYDA_CLIENT_SECRET", "<your secret>"),
        pytest.param("FAYDA_IDA_CERTIFICATE_FILE", __file__, id="certificate-not-pem"),
        pytest.param("FAYDA_PARTNER_PRIVATE_KEY_FILE", __file__, id="key-not-pem"),
        ("MODERATOR_EMAILS", "abeba"),
        ("PUSH_GATEWAY_URL", "relay:8088"),
    ],
)
class TestInvalidSetting:
    def test_is_named(self, name, value):
        os.environ[name] = value

        assert list_refused_names() == [name]

    def test_is_not_printed(self, name, value):
        os.environ[name] = value

        assert value not in get_refusal()


@pytest.mark.parametrize(("url", "has_gateway"), [("", False), ("http://relay.invalid", True)])
def test_the_push_gateway_is_optional(url, has_gateway):
    os.environ["PUSH_GATEWAY_URL"] = url

    _, adapters = load_settings_and_adapters()

    assert (adapters.push_gateway is not None) == has_gateway


def test_the_example_file_lists_every_setting():
    names = [
        f"{settings_class.model_config['env_prefix']}{field_name}".upper()
        for settings_class in SETTINGS_CLASSES
        for field_name in settings_class.model_fields
    ]

    assert sorted(names) == sorted(ALL_NAMES)


async def test_the_api_has_no_dev_route():
    with patch("wabi.core.logging.configure_logging"):
        app = runpy.run_module("wabi.main")["app"]

    async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
        response = await client.get("http://wabi.test/dev/demo-logins")

    assert response.status_code == 404


def test_the_worker_names_the_missing_extra():
    missing_libraries = patch("wabi.adapters.fayda_id_checker.find_spec", return_value=None)

    with missing_libraries, pytest.raises(SystemExit, match="face-checks extra"):
        runpy.run_module("wabi.worker")


def test_migrate_creates_the_queue_of_the_database_broker(sql):
    CliRunner().invoke(run_command, ["migrate"], catch_exceptions=False)

    assert sql.execute("SELECT name FROM kombu_queue").fetchall() == [("celery",)]


def test_migrate_names_an_unusable_database(database_url):
    os.environ["DATABASE_URL"] = replace_database_name(database_url, "wabi_test_missing")

    result = CliRunner().invoke(run_command, ["migrate"])

    assert result.stderr.startswith("Error: Cannot use DATABASE_URL")


def test_export_images_names_an_unknown_verification():
    verification_id = str(uuid4())

    result = CliRunner().invoke(run_command, ["export-images", verification_id, "images"])

    assert (result.exit_code, verification_id in result.stderr) == (1, True)
