from sqlalchemy import URL, Engine, make_url
from sqlmodel import create_engine

TIMEOUT_SECONDS = 3


def create_database_engine(database_url: str | URL) -> Engine:
    """Create an engine whose timeouts turn a database outage into a prompt error."""
    return create_engine(
        get_driver_url(database_url),
        connect_args={
            "connect_timeout": TIMEOUT_SECONDS,
            "options": f"-c statement_timeout={TIMEOUT_SECONDS}s",
            "tcp_user_timeout": TIMEOUT_SECONDS * 1000,
        },
        pool_pre_ping=True,
        pool_timeout=TIMEOUT_SECONDS,
    )


def get_driver_url(database_url: str | URL) -> URL:
    """Select psycopg: SQLAlchemy rejects postgres:// and maps postgresql:// to psycopg2."""
    return make_url(database_url).set(drivername="postgresql+psycopg")
