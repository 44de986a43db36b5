from pydantic import FilePath, HttpUrl, PositiveFloat, SecretStr
from pydantic_settings import SettingsConfigDict

from wabi.core.settings import StrictSettings


class FaydaSettings(StrictSettings):
    """The partner credentials that the National ID Program issues to an operator."""

    model_config = SettingsConfigDict(env_prefix="FAYDA_")

    base_url: HttpUrl
    environment: str = "Production"
    domain_uri: str
    individual_id_type: str = "UIN"
    timeout_seconds: PositiveFloat = 15

    app_id: str
    client_id: str
    client_secret: SecretStr

    misp_license_key: SecretStr
    partner_id: str
    partner_api_key: SecretStr

    partner_private_key_file: FilePath
    partner_certificate_file: FilePath
    ida_certificate_file: FilePath
