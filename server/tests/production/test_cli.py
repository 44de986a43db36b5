import os
from uuid import uuid4

from click.testing import CliRunner

from dev.databases import replace_database_name
from wabi.cli import run_command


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
