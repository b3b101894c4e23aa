import io

import psycopg
import pytest
from alembic import command

from dev.databases import create_alembic_config, create_temporary_database


@pytest.fixture
def migrated_url():
    with create_temporary_database() as database_url:
        yield database_url


def test_migrations_match_models(migrated_url):
    output = io.StringIO()
    config = create_alembic_config(migrated_url)
    config.stdout = output

    command.check(config)

    assert "No new upgrade operations detected" in output.getvalue()


def test_downgrade_removes_every_table(migrated_url):
    command.downgrade(create_alembic_config(migrated_url), "base")

    with psycopg.connect(migrated_url) as connection:
        rows = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        assert rows.fetchall() == [("alembic_version",)]
