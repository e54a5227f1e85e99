import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

from sorosoro.core.database import build_driver_url


@pytest.mark.filterwarnings("ignore:Did not recognize type 'point'")
def test_migrations_produce_schema_of_models(settings):
    with create_engine(build_driver_url(settings.database_url), poolclass=NullPool).connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)

    assert differences == []
