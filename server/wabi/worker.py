"""The production Celery application: `celery --app wabi.worker worker`, and one `beat`."""

import sys

from celery.signals import setup_logging

from wabi.adapters.fayda_id_checker import require_face_libraries
from wabi.celery_app import create_worker_app
from wabi.core.logging import configure_logging
from wabi.production import load_settings_and_adapters


@setup_logging.connect
def replace_celery_logging(**_options: object) -> None:
    configure_logging()


app = create_worker_app(*load_settings_and_adapters())
try:
    require_face_libraries()
except ModuleNotFoundError as error:
    sys.exit(str(error))
