from io import StringIO

import pytest
from alembic import command

from dev.database import build_alembic_config, create_temporary_database


@pytest.fixture
def config(settings):
    with create_temporary_database(settings.database_url) as database_url:
        yield build_alembic_config(database_url)


def check_schema(config):
    """Return the report of `alembic check`, which raises if the schema differs from the models."""
    config.stdout = StringIO()
    command.check(config)
    return config.stdout.getvalue()


def test_migrations_produce_the_schema_of_the_models(config):
    command.upgrade(config, "head")

    assert "No new upgrade operations" in check_schema(config)


def test_migrations_can_be_reverted_and_reapplied(config):
    command.upgrade(config, "head")
    command.downgrade(config, "base")
    command.upgrade(config, "head")

    assert "No new upgrade operations" in check_schema(config)
