"""Prepares the development database, then runs the API, the worker and its schedule."""

import asyncio
import logging
import signal
import sys
from contextlib import suppress

import psycopg
import uvicorn

from dev.adapters import adapters
from dev.celery_process import WORKER_ARGUMENTS, run_celery
from dev.databases import create_missing_database, describe_database_error
from dev.demo.loader import load_demo_data
from dev.settings import DevSettings
from wabi.migrations import migrate_database
from wabi.resources import Resources
from wabi.serving import UVICORN_OPTIONS


def prepare_database(settings: DevSettings) -> None:
    try:
        create_missing_database(settings.database_url)
    except psycopg.Error as error:
        sys.exit(describe_database_error(error))
    migrate_database(settings.database_url)
    resources = Resources(settings, adapters)
    resources.job_queue.declare_queue()
    asyncio.run(load_demo_data(resources))


def main() -> None:
    settings = DevSettings()
    prepare_database(settings)
    logging.basicConfig(level=logging.INFO, format="%(levelname)s %(message)s")
    # At INFO, uvicorn's two lines for each socket would hide the sign-in codes.
    logging.getLogger("uvicorn").setLevel(logging.WARNING)
    # SIGTERM must unwind the stack as Ctrl-C does, or the Celery processes would be left running.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), run_celery(*WORKER_ARGUMENTS), run_celery("beat"):
        uvicorn.run(
            "dev.api:app", host=settings.api_host, port=settings.api_port, **UVICORN_OPTIONS
        )


if __name__ == "__main__":
    main()
