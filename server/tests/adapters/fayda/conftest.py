import threading

import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from tests.fakes import fayda_issuer
from tests.fakes.fayda_records import generate_key_pair
from tests.support.images import BLANK_IMAGE
from tests.support.verification import PASSING_ID_NUMBER
from wabi.adapters.fayda.settings import FaydaSettings


@pytest.fixture(scope="session")
def partner_key_pair():
    return generate_key_pair("partner")


@pytest.fixture(scope="session")
def ida_key_pair():
    return generate_key_pair("ida")


@pytest.fixture
def holder():
    return fayda_issuer.Holder(dob="1995/03/21", photo=BLANK_IMAGE)


@pytest.fixture
def issuer(ida_key_pair, partner_key_pair, holder):
    with fayda_issuer.LoopbackIssuer(
        ida_key_pair=ida_key_pair, partner_certificate=partner_key_pair.certificate
    ) as issuer:
        issuer.holders[PASSING_ID_NUMBER] = holder
        threading.Thread(target=issuer.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield issuer
        issuer.response_allowed.set()
        issuer.shutdown()


@pytest.fixture
def fayda_settings(issuer, ida_key_pair, partner_key_pair, tmp_path):
    pem_files = {
        "ida_certificate_file": ida_key_pair.certificate.public_bytes(Encoding.PEM),
        "partner_certificate_file": partner_key_pair.certificate.public_bytes(Encoding.PEM),
        "partner_private_key_file": partner_key_pair.private_key.private_bytes(
            Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
        ),
    }
    for name, content in pem_files.items():
        (tmp_path / name).write_bytes(content)
    return FaydaSettings(
        _env_file=None,
        base_url=issuer.url,
        domain_uri=issuer.url,
        app_id=fayda_issuer.CLIENT_CREDENTIALS["appId"],
        client_id=fayda_issuer.CLIENT_CREDENTIALS["clientId"],
        client_secret=fayda_issuer.CLIENT_CREDENTIALS["secretKey"],
        misp_license_key=fayda_issuer.MISP_LICENSE_KEY,
        partner_id=fayda_issuer.PARTNER_ID,
        partner_api_key=fayda_issuer.PARTNER_API_KEY,
        **{name: tmp_path / name for name in pem_files},
    )
