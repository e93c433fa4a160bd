import socket

import psycopg
import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck, settings

from app.database import create_database_engine
from app.main import create_app
from app.stores.interfaces import StoreVerifiers
from dev.databases import create_temporary_database, describe_database_error
from dev.fake_app_store import FakeAppStore
from dev.fake_google_play import FakeGooglePlay
from tests.helpers import clear_tables

# Examples share their test's fixtures, so a property that writes rows clears the tables itself.
settings.register_profile(
    "deterministic",
    deadline=None,
    derandomize=True,
    max_examples=30,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("deterministic")


@pytest.fixture(scope="session")
def database_url():
    try:
        with create_temporary_database() as url:
            yield url
    except psycopg.Error as error:
        pytest.exit(describe_database_error(error), returncode=1)


@pytest.fixture
def engine(database_url):
    engine = create_database_engine(database_url)
    clear_tables(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def unreachable_database_url():
    """A URL whose port is reserved by this process and refuses connections."""
    with socket.socket() as reserved:
        reserved.bind(("127.0.0.1", 0))
        yield f"postgresql://user:secret@127.0.0.1:{reserved.getsockname()[1]}/brushwood"


@pytest.fixture
def app_store():
    return FakeAppStore()


@pytest.fixture
def google_play():
    return FakeGooglePlay()


@pytest.fixture
def verifiers(app_store, google_play):
    return StoreVerifiers(apple=app_store.create_verifier(), google=google_play.create_verifier())


@pytest.fixture
def client(engine, verifiers):
    with TestClient(create_app(engine, verifiers)) as client:
        yield client
