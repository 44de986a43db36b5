"""The production API. `wabi serve` runs it."""

from wabi.app import create_app
from wabi.core.logging import configure_logging
from wabi.core.request_log import RequestLogMiddleware
from wabi.production import load_settings_and_adapters

configure_logging()
app = create_app(*load_settings_and_adapters())
app.add_middleware(RequestLogMiddleware)
