import jwt
import pytest
from hypothesis import given, strategies

from dev.fake_app_store import FakeAppStore, create_signer
from tests.helpers import (
    ACTIVE_LIFETIME,
    ACTIVE_YEARLY,
    EXPIRED_YEARLY,
    FUTURE_MS,
    INVALID_LIFETIME,
    LIFETIME,
    PAST_MS,
    REVOKED_LIFETIME,
    YEARLY,
    post_purchase,
    read_transactions,
)

json_values = strategies.recursive(
    strategies.none() | strategies.integers() | strategies.floats() | strategies.text(),
    strategies.lists,
    max_leaves=4,
)


def verify_lifetime(client, token):
    return post_purchase(client, "ios", LIFETIME, token).json()


@pytest.fixture
def transaction(app_store):
    return jwt.decode(app_store.sign_transaction(), options={"verify_signature": False})


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_apple_signed_lifetime_purchase_is_active(client, app_store, environment):
    token = app_store.sign_transaction(environment=environment)
    assert verify_lifetime(client, token) == ACTIVE_LIFETIME


@pytest.mark.parametrize(
    ("expires_at_ms", "expected"), [(FUTURE_MS, ACTIVE_YEARLY), (PAST_MS, EXPIRED_YEARLY)]
)
def test_yearly_plan_is_active_until_it_expires(client, app_store, expires_at_ms, expected):
    token = app_store.sign_transaction(productId=YEARLY, expiresDate=expires_at_ms)
    assert post_purchase(client, "ios", YEARLY, token).json() == expected


def test_transaction_with_revocation_date_is_revoked(client, app_store):
    token = app_store.sign_transaction(revocationDate=PAST_MS)
    assert verify_lifetime(client, token) == REVOKED_LIFETIME


def test_sandbox_refund_does_not_affect_production_purchase_with_same_id(client, app_store):
    verify_lifetime(client, app_store.sign_transaction(environment="Sandbox", revocationDate=1))
    assert verify_lifetime(client, app_store.sign_transaction()) == ACTIVE_LIFETIME


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"bundleId": "com.example.other"}, id="wrong bundle id"),
        pytest.param({"environment": "Xcode"}, id="Xcode environment"),
        pytest.param({"productId": YEARLY, "expiresDate": FUTURE_MS}, id="other product"),
        pytest.param({"signedDate": 1_500_000_000_000}, id="certificate not yet valid"),
        pytest.param({"signedDate": 1_750_000_000_000}, id="certificate expired"),
    ],
)
def test_transaction_with_wrong_field_is_invalid(client, app_store, overrides):
    assert verify_lifetime(client, app_store.sign_transaction(**overrides)) == INVALID_LIFETIME


def test_wrong_root_is_invalid(client):
    assert verify_lifetime(client, FakeAppStore().sign_transaction()) == INVALID_LIFETIME


def test_foreign_chain_that_lists_the_pinned_root_is_invalid(client, app_store):
    other_store = FakeAppStore()
    other_store.root = app_store.root
    assert verify_lifetime(client, other_store.sign_transaction()) == INVALID_LIFETIME


def test_leaf_that_skips_the_intermediate_is_invalid(client, app_store):
    app_store.leaf = create_signer("Leaf", app_store.root, "1.2.840.113635.100.6.11.1", is_ca=False)
    assert verify_lifetime(client, app_store.sign_transaction()) == INVALID_LIFETIME


@pytest.mark.parametrize(
    "app_store",
    [FakeAppStore(leaf_oid=None), FakeAppStore(intermediate_oid=None)],
    ids=["leaf", "intermediate"],
)
def test_missing_oid_is_invalid(client, app_store):
    assert verify_lifetime(client, app_store.sign_transaction()) == INVALID_LIFETIME


@pytest.mark.parametrize("certificate_count", [0, 2, 4])
def test_chain_of_wrong_length_is_invalid(client, app_store, transaction, certificate_count):
    chain = (app_store.encode_chain() * 2)[:certificate_count]
    token = jwt.encode(transaction, app_store.leaf.key, "ES256", {"x5c": chain})
    assert verify_lifetime(client, token) == INVALID_LIFETIME


@pytest.mark.parametrize(("algorithm", "key"), [("none", None), ("HS256", "k" * 32)])
def test_other_algorithm_is_invalid(client, app_store, transaction, algorithm, key):
    token = jwt.encode(transaction, key, algorithm, {"x5c": app_store.encode_chain()})
    assert verify_lifetime(client, token) == INVALID_LIFETIME


def test_changed_payload_is_invalid(client, app_store):
    header, _, signature = app_store.sign_transaction(revocationDate=PAST_MS).split(".")
    _, payload, _ = app_store.sign_transaction().split(".")
    assert verify_lifetime(client, f"{header}.{payload}.{signature}") == INVALID_LIFETIME


@given(chain=json_values | strategies.lists(json_values, min_size=3, max_size=3))
def test_arbitrary_x5c_header_is_invalid(client, app_store, transaction, chain):
    token = jwt.encode(transaction, app_store.leaf.key, "ES256", {"x5c": chain})
    assert verify_lifetime(client, token) == INVALID_LIFETIME


@pytest.mark.parametrize("signed_date", [None, "today", -1, 10**30, float("inf")])
def test_malformed_signed_date_is_invalid(client, app_store, signed_date):
    token = app_store.sign_transaction(signedDate=signed_date)
    assert verify_lifetime(client, token) == INVALID_LIFETIME


def test_invalid_token_stores_nothing(client, engine):
    verify_lifetime(client, "not-a-jws")
    assert read_transactions(engine) == []


def test_yearly_product_configured_without_expiry_returns_503(client, app_store):
    token = app_store.sign_transaction(productId=YEARLY)
    assert post_purchase(client, "ios", YEARLY, token).status_code == 503


def test_authentic_payload_in_unknown_format_returns_503(client, app_store):
    token = app_store.sign_transaction(purchaseDate="2024-01-01")
    assert post_purchase(client, "ios", LIFETIME, token).status_code == 503
