"""The `wabi` command of a production installation."""

import asyncio
from pathlib import Path
from uuid import UUID

import click
import uvicorn
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import OperationalError

from wabi.core.jobs import JobQueue
from wabi.core.logging import configure_logging
from wabi.migrations import migrate_database
from wabi.production import load_settings, load_settings_and_adapters
from wabi.serving import UVICORN_OPTIONS
from wabi.verification.export import export_images

# uvicorn kills a process that does not answer in time, and a new one answers only after its
# imports. On a busy machine they take longer than the default of 5 seconds.
PROCESS_HEALTH_CHECK_TIMEOUT_SECONDS = 60


@click.group(context_settings={"show_default": True})
def run_command() -> None:
    """Operate a Wabi server. Settings come from the environment and from `.env`."""


@run_command.command("migrate")
def apply_migrations() -> None:
    """Bring the database schema up to date and create the broker's queue."""
    settings = load_settings()
    try:
        migrate_database(settings.database_url)
        JobQueue(settings).declare_queue()
    except OperationalError as error:
        raise click.ClickException(f"Cannot use DATABASE_URL: {error.orig}") from error
    except BrokerError as error:
        raise click.ClickException(f"Cannot use CELERY_BROKER_URL: {error}") from error
    click.echo("The database and the job queue are ready.")


@run_command.command("serve")
@click.option("--host", default="127.0.0.1")
@click.option("--port", default=8000, type=click.IntRange(1, 65535))
@click.option("--processes", "process_count", default=2, type=click.IntRange(min=1))
@click.option(
    "--trusted-proxies",
    default="127.0.0.1",
    help="Comma-separated addresses or networks whose X-Forwarded-For header is trusted.",
)
def serve_api(host: str, port: int, process_count: int, trusted_proxies: str) -> None:
    """Serve the HTTP API and the chat sockets."""
    # Checked here too, so that an invalid setting is reported once and not by every process.
    load_settings_and_adapters()
    configure_logging()
    click.echo(f"Starting the API on {host}:{port} (processes: {process_count})")
    uvicorn.run(
        "wabi.main:app",
        host=host,
        port=port,
        workers=process_count,
        timeout_worker_healthcheck=PROCESS_HEALTH_CHECK_TIMEOUT_SECONDS,
        forwarded_allow_ips=trusted_proxies,
        **UVICORN_OPTIONS,
    )


@run_command.command("export-images")
@click.argument("verification_id", type=click.UUID)
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
def export_verification_images(verification_id: UUID, output_directory: Path) -> None:
    """Decrypt the images of a verification for a moderator."""
    export = export_images(
        load_settings(), verification_id=verification_id, output_directory=output_directory
    )
    try:
        image_paths = asyncio.run(export)
    except LookupError as error:
        raise click.ClickException(str(error)) from error
    for image_path in image_paths:
        click.echo(image_path)
