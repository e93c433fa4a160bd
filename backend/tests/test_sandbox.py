import pytest
from fastapi.testclient import TestClient

from dev.sandbox import create_sandbox_app
from tests.helpers import (
    ACTIVE_LIFETIME,
    INVALID_LIFETIME,
    LIFETIME,
    YEARLY,
    post_apple_notification,
    post_purchase,
    read_transactions,
)

LIFETIME_TOKEN = "sandbox:brushwood.lifetime:1700000000000:a1"
PREFLIGHT_HEADERS = {
    "Origin": "http://localhost:8081",
    "Access-Control-Request-Method": "POST",
    "Access-Control-Request-Headers": "content-type",
}


@pytest.fixture
def sandbox_client(engine):
    with TestClient(create_sandbox_app(engine)) as client:
        yield client


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_sandbox_purchase_is_stored_and_active(sandbox_client, engine, platform):
    response = post_purchase(sandbox_client, platform, LIFETIME, LIFETIME_TOKEN)
    assert response.json() == ACTIVE_LIFETIME
    assert len(read_transactions(engine)) == 1


def test_sandbox_yearly_plan_lasts_365_days(sandbox_client):
    response = post_purchase(sandbox_client, "ios", YEARLY, "sandbox:brushwood.yearly:1000:a1")
    assert response.json() == {"status": "expired", "kind": "yearly", "expiresAt": 31_536_001_000}


@pytest.mark.parametrize(
    "token",
    [
        "other",
        "sandbox:brushwood.yearly:1000:a1",
        "sandbox:brushwood.lifetime:today:a1",
        "sandbox:brushwood.lifetime:99999999999999999999:a1",
    ],
)
def test_malformed_sandbox_token_is_invalid(sandbox_client, token):
    assert post_purchase(sandbox_client, "ios", LIFETIME, token).json() == INVALID_LIFETIME


def test_sandbox_refuses_notifications(sandbox_client):
    assert post_apple_notification(sandbox_client, "payload").status_code == 401


def test_sandbox_allows_cross_origin_requests(sandbox_client):
    response = sandbox_client.options("/v1/purchases/verify", headers=PREFLIGHT_HEADERS)
    assert response.headers["Access-Control-Allow-Origin"] == "*"


def test_production_allows_no_cross_origin_request(client):
    response = client.options("/v1/purchases/verify", headers=PREFLIGHT_HEADERS)
    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_production_refuses_sandbox_token(client, platform):
    assert post_purchase(client, platform, LIFETIME, LIFETIME_TOKEN).json() == INVALID_LIFETIME
