from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine

from wabi.core.database import build_sqlalchemy_url
from wabi.core.models import Model
from wabi.core.settings import DatabaseSettings

# Celery's database broker creates and owns these.
BROKER_TABLES = {"kombu_queue", "kombu_message"}

# Importing a feature's models registers its tables in `Model.metadata`.
for models_path in Path(__file__).parent.parent.glob("*/models.py"):
    import_module(f"wabi.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_sqlalchemy_url(database_url), poolclass=NullPool)
with engine.begin() as connection:
    context.configure(
        connection=connection,
        target_metadata=Model.metadata,
        compare_server_default=True,
        include_name=lambda name, _type, _parents: name not in BROKER_TABLES,
    )
    context.run_migrations()
