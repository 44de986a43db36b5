"""The Celery application with fake adapters."""

from dev.adapters import adapters
from dev.settings import DevSettings
from wabi.celery_app import create_worker_app

app = create_worker_app(DevSettings(), adapters)
