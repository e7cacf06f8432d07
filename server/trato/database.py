import select

from sqlalchemy import URL, AdaptedConnection, event, exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from trato.settings import CoreSettings

POOL_TIMEOUT_SECONDS = 10

SESSION_SETTINGS = {
    "timezone": "UTC",
    # The request broadcast would reach jit_above_cost at about 12,000 providers.
    "jit": "off",
    # These release the row locks of a machine that has lost power.
    "tcp_keepalives_idle": 10,
    "tcp_keepalives_interval": 5,
    "tcp_keepalives_count": 2,
}

# The timeouts turn an unreachable or silently dropped server into an error.
CONNECTION_PARAMETERS = {
    "connect_timeout": "5",
    "keepalives_idle": "10",
    "keepalives_interval": "5",
    "keepalives_count": "2",
    "tcp_user_timeout": "15000",
    "options": " ".join(f"-c {name}={value}" for name, value in SESSION_SETTINGS.items()),
}

# Failures that a retry can fix: a lost connection, a full disk, a deadlock, an exhausted pool.
TRANSIENT_DATABASE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


def build_engine_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg driver and the default connection parameters."""
    url = make_url(database_url)
    return url.set(drivername="postgresql+psycopg", query={**CONNECTION_PARAMETERS, **url.query})


def create_database_engine(settings: CoreSettings) -> AsyncEngine:
    engine = create_async_engine(
        build_engine_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Bound parameters hold personal data, and exceptions are logged.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


def _reject_closed_connection(connection: AdaptedConnection, *_pool_objects: object) -> None:
    """Make the pool replace a connection that was closed while it was idle.

    An idle socket becomes readable when it is closed. Unlike `pool_pre_ping`, checking for that
    costs no round trip.
    """
    poller = select.poll()
    poller.register(connection.driver_connection.fileno(), select.POLLIN)
    if poller.poll(0):
        raise exc.DisconnectionError("the idle connection was closed")
