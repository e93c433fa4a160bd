import hashlib
from concurrent.futures import ThreadPoolExecutor

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlmodel import SQLModel

from app.database import create_database_engine
from app.main import create_app
from dev.databases import create_alembic_config, create_temporary_database
from dev.fake_google_play import create_push_body, create_push_headers
from tests.helpers import (
    ACTIVE_LIFETIME,
    LIFETIME,
    post_apple_notification,
    post_purchase,
    read_transactions,
)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_health_is_ok_with_each_url_scheme(database_url, verifiers, scheme):
    engine = create_database_engine(database_url.set(drivername=scheme))
    with TestClient(create_app(engine, verifiers)) as client:
        assert client.get("/health").json() == {"status": "ok"}


def test_outage_returns_503_on_every_route(unreachable_database_url, verifiers, app_store):
    token = app_store.sign_transaction()
    signed_payload = app_store.sign_notification({"signedTransactionInfo": token})
    app = create_app(create_database_engine(unreachable_database_url), verifiers)
    with TestClient(app, headers=create_push_headers()) as client:
        responses = [
            client.get("/health"),
            post_purchase(client, "ios", LIFETIME, token),
            post_apple_notification(client, signed_payload),
            client.post("/v1/notifications/google", json=create_push_body("1")),
        ]
    assert [response.status_code for response in responses] == [503, 503, 503, 503]


def test_terminated_connection_is_replaced(client, engine):
    with engine.connect() as administrator, engine.connect() as pooled:
        process_id = pooled.scalar(text("SELECT pg_backend_pid()"))
        pooled.commit()
        administrator.execute(text("SELECT pg_terminate_backend(:id, 2000)"), {"id": process_id})
    assert [client.get("/health").status_code for _ in range(2)] == [200, 200]


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), SQLModel.metadata) == []


def test_health_fails_until_the_database_is_migrated(verifiers):
    with (
        create_temporary_database() as url,
        TestClient(create_app(create_database_engine(url), verifiers)) as client,
    ):
        command.downgrade(create_alembic_config(url), "base")
        assert client.get("/health").status_code == 503
        command.upgrade(create_alembic_config(url), "head")
        assert client.get("/health").status_code == 200


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_50_concurrent_verifications_store_one_row(
    client, engine, app_store, google_play, platform
):
    google_play.set_product("token-1", "PURCHASED")
    token = app_store.sign_transaction() if platform == "ios" else "token-1"
    with ThreadPoolExecutor(50) as executor:
        futures = [
            executor.submit(post_purchase, client, platform, LIFETIME, token) for _ in range(50)
        ]
    assert [future.result().json() for future in futures] == [ACTIVE_LIFETIME] * 50
    assert len(read_transactions(engine)) == 1


def test_token_is_stored_only_as_a_hash(client, engine, google_play):
    google_play.set_product("secret-token", "PURCHASED")
    post_purchase(client, "android", LIFETIME, "secret-token")
    [row] = read_transactions(engine)
    assert row.transaction_hash == hashlib.sha256(b"secret-token").digest()
    assert "secret-token" not in repr(row)
