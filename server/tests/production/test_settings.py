import os
import re

import pytest

from dev.settings import DevSettings
from tests.production.environment import ALL_NAMES, REQUIRED_NAMES, TOKEN_KEY
from wabi.production import SETTINGS_CLASSES, load_settings_and_adapters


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
