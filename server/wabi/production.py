"""Builds the production settings and adapters, or exits naming every invalid setting."""

import sys

from pydantic import ValidationError
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings

from wabi.adapters.fayda.settings import FaydaSettings
from wabi.adapters.fayda_id_checker import FaydaIdChecker
from wabi.adapters.gorush_push_gateway import GorushPushGateway, GorushSettings
from wabi.adapters.kannel_sms_sender import KannelSettings, KannelSmsSender
from wabi.adapters.smtp_moderator_mailer import SmtpModeratorMailer, SmtpSettings
from wabi.core.settings import Settings
from wabi.production_settings import ProductionFaydaSettings, ProductionSettings
from wabi.resources import Adapters

SETTINGS_CLASSES = (
    ProductionSettings,
    KannelSettings,
    ProductionFaydaSettings,
    SmtpSettings,
    GorushSettings,
)


def load_settings() -> Settings:
    """Load the settings of a command that uses no adapter."""
    _require_valid_settings(ProductionSettings)
    return ProductionSettings()


def load_settings_and_adapters() -> tuple[Settings, Adapters]:
    _require_valid_settings(*SETTINGS_CLASSES)
    push_settings = GorushSettings()
    adapters = Adapters(
        sms_sender=KannelSmsSender(KannelSettings()),
        id_checker=FaydaIdChecker(FaydaSettings()),
        moderator_mailer=SmtpModeratorMailer(SmtpSettings()),
        push_gateway=GorushPushGateway(push_settings) if push_settings.url else None,
    )
    return ProductionSettings(), adapters


def _require_valid_settings(*settings_classes: type[BaseSettings]) -> None:
    lines: list[str] = []
    for settings_class in settings_classes:
        try:
            settings_class()
        except ValidationError as error:
            prefix = settings_class.model_config["env_prefix"]
            lines.extend(_describe_error(prefix, details) for details in error.errors())
    if lines:
        sys.exit("\n".join(["Cannot start with these settings:", *lines]))


def _describe_error(prefix: str, details: ErrorDetails) -> str:
    variable_name = f"{prefix}{details['loc'][0]}".upper()
    reason = "is not set" if details["type"] == "missing" else details["msg"]
    return f"  {variable_name}: {reason.removeprefix('Value error, ')}"
