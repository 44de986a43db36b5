from io import StringIO

from alembic import command
from sqlalchemy import CheckConstraint

from wabi.core.models import Model
from wabi.migrations import build_alembic_config


def test_migrations_create_the_tables_and_indexes_of_the_models(database_url):
    config = build_alembic_config(database_url)
    config.stdout = StringIO()

    command.check(config)

    assert config.stdout.getvalue().strip() == "No new upgrade operations detected."


def test_migrations_create_the_check_constraints_of_the_models(sql):
    model_constraint_names = {
        constraint.name
        for table in Model.metadata.sorted_tables
        for constraint in table.constraints
        if isinstance(constraint, CheckConstraint)
    }

    rows = sql.execute(
        "SELECT conname FROM pg_constraint"
        " WHERE contype = 'c' AND connamespace = 'public'::regnamespace"
    )

    assert {row.conname for row in rows} == model_constraint_names
