"""Serve the API with sandbox verifiers. Reads DATABASE_URL and API_PORT."""

import argparse
import os
import signal
import socket
import sys
from typing import NoReturn

import psycopg
from alembic.util import CommandError
from sqlalchemy import URL
from sqlalchemy.exc import DBAPIError

from app.database import create_database_engine
from app.server import run_server
from app.settings import load_settings
from dev.databases import (
    create_temporary_database,
    describe_database_error,
    get_configured_url,
    prepare_database,
)
from dev.sandbox import create_sandbox_app
from dev.settings import DevSettings

ALL_INTERFACES = "0.0.0.0"  # noqa: S104 - A phone connects over the LAN.
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def handle_stop_signal(*_: object) -> NoReturn:
    """Exit through an exception so that cleanup runs, uninterrupted by a repeated signal."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit(0)


def require_free_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        sys.exit(
            f"The API cannot listen on port {port}: {os.strerror(error.errno or 0)}.\n"
            "Stop the process that uses the port, or set API_PORT to a free one."
        )


def serve_sandbox(url: URL, host: str, port: int) -> None:
    print(f"Sandbox purchases are stored in database {url.database}", flush=True)
    run_server(create_sandbox_app(create_database_engine(url)), host, port)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="serve on loopback from a new database that is dropped on exit",
    )
    is_temporary = parser.parse_args().temporary_database
    host = "127.0.0.1" if is_temporary else ALL_INTERFACES
    port = load_settings(DevSettings).api_port
    require_free_port(host, port)
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, handle_stop_signal)

    try:
        if is_temporary:
            with create_temporary_database() as url:
                serve_sandbox(url, host, port)
        else:
            url = get_configured_url()
            prepare_database(url)
            serve_sandbox(url, host, port)
    except (psycopg.Error, DBAPIError) as error:
        sys.exit(describe_database_error(error))
    except CommandError as error:
        sys.exit(f"Migration failed: {error}\nDrop the database, or name another in DATABASE_URL.")


if __name__ == "__main__":
    main()
