from alembic import context

import logbook.accounts.models
import logbook.archives.models
import logbook.oauth.models
import logbook.results.models  # noqa: F401 (importing a model adds its table to the metadata)
from logbook.database import Base, get_engine

with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
