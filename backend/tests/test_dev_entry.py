import re
import signal
import socket

import pytest

from dev.databases import drop_database, has_database
from tests.processes import run_until_exit, start_server


@pytest.fixture
def missing_database_url(database_url):
    url = database_url.set(drivername="postgres", database=f"{database_url.database}_dev")
    yield url
    drop_database(url)


def test_missing_database_is_created_migrated_and_kept(missing_database_url):
    url_text = missing_database_url.render_as_string(hide_password=False)
    with start_server("dev", DATABASE_URL=url_text) as server:
        assert server.client.get("/health").json() == {"status": "ok"}
    assert has_database(missing_database_url)


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
def test_temporary_database_is_dropped_on_signal(database_url, stop_signal):
    with start_server("dev", "--temporary-database") as server:
        assert server.client.get("/health").status_code == 200
        exit_code, output = server.stop_server(stop_signal)
    [database_name] = re.findall(r"brushwood_temporary_\w+", output)
    assert exit_code == 0
    assert not has_database(database_url.set(database=database_name))


def test_unreachable_postgresql_is_explained(unreachable_database_url):
    exit_code, output = run_until_exit("dev", DATABASE_URL=unreachable_database_url)
    cause, remedy = output.splitlines()
    assert exit_code == 1
    assert cause.startswith("PostgreSQL is required")
    assert remedy.startswith("Start PostgreSQL, or set DATABASE_URL")


def test_port_in_use_is_explained():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = str(listener.getsockname()[1])
        exit_code, output = run_until_exit("dev", "--temporary-database", API_PORT=port)
    assert exit_code == 1
    assert output.splitlines() == [
        f"The API cannot listen on port {port}: Address already in use.",
        "Stop the process that uses the port, or set API_PORT to a free one.",
    ]


@pytest.mark.parametrize(
    "url", ["mysql://user:secret@localhost/a", "postgres://user:secret@localhost"]
)
def test_malformed_database_url_is_named_without_its_password(url):
    exit_code, output = run_until_exit("dev", DATABASE_URL=url)
    assert exit_code == 1
    assert output.startswith("Environment variable DATABASE_URL:")
    assert "secret" not in output
