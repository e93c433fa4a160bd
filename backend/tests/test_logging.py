import logging

import httpx
import pytest
from fastapi.testclient import TestClient

from app.database import create_database_engine
from app.main import create_app
from app.server import RedactingFormatter, configure_logging
from tests.helpers import LIFETIME, post_purchase


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(500, text="secret-token"),
        httpx.Response(200, json={"productLineItem": "secret-token"}),
        httpx.ConnectError("cannot connect for secret-token"),
    ],
)
def test_store_failure_is_logged_without_the_token(
    client, google_play, capsys, monkeypatch, failure
):
    # Without pytest's handlers, the production logging configuration applies.
    monkeypatch.setattr(logging.root, "handlers", [])
    configure_logging()
    google_play.set_response("productsv2", "secret-token", failure)
    post_purchase(client, "android", LIFETIME, "secret-token")
    log = capsys.readouterr().err
    assert "Store unavailable" in log
    assert "secret-token" not in log


def test_database_failure_is_logged_without_its_address(
    unreachable_database_url, verifiers, caplog
):
    app = create_app(create_database_engine(unreachable_database_url), verifiers)
    with TestClient(app) as client:
        client.get("/health")
    assert caplog.messages == ["Database unavailable: OperationalError"]


def test_unexpected_exception_is_formatted_without_its_message():
    error = ValueError("secret-token")
    error.__cause__ = OSError("192.0.2.1")
    record = logging.makeLogRecord({"msg": "Request failed", "exc_info": (ValueError, error, None)})
    assert RedactingFormatter().format(record) == "Request failed\nValueError"
