from sqlalchemy import URL, exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from trato.settings import CoreSettings

POOL_TIMEOUT_SECONDS = 10

# The timeouts turn an unreachable or silently dropped server into an error.
CONNECTION_PARAMETERS = {
    "connect_timeout": "5",
    "keepalives_idle": "10",
    "keepalives_interval": "5",
    "keepalives_count": "2",
    "tcp_user_timeout": "15000",
    "options": "-c timezone=UTC",
}

# Failures that a retry can fix: a lost connection, a full disk, a deadlock, an exhausted pool.
TRANSIENT_DATABASE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


def build_engine_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg driver and the default connection parameters."""
    url = make_url(database_url)
    return url.set(drivername="postgresql+psycopg", query={**CONNECTION_PARAMETERS, **url.query})


def create_database_engine(settings: CoreSettings) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Bound parameters hold personal data, and exceptions are logged.
        hide_parameters=True,
    )
