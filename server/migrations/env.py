from alembic import context
from sqlalchemy import NullPool, create_engine

from trato.database import build_engine_url
from trato.models.base import Base, Cube
from trato.settings import CoreSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(CoreSettings).database_url
)
engine = create_engine(build_engine_url(database_url), poolclass=NullPool)
engine.dialect.ischema_names["cube"] = Cube

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
