import httpx
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from hypothesis import given, strategies

from dev.fake_google_play import JWKS_URL, PURCHASES_URL, create_push_body, create_push_headers
from tests.helpers import (
    ACTIVE_LIFETIME,
    ACTIVE_YEARLY,
    FUTURE_MS,
    FUTURE_TIME,
    LIFETIME,
    PAST_MS,
    PAST_TIME,
    REVOKED_LIFETIME,
    REVOKED_YEARLY,
    YEARLY,
    clear_tables,
    post_purchase,
    read_transactions,
)

PATH = "/v1/notifications/google"


def create_subscription_event(notification_type, token="token-1"):
    event = {"notificationType": notification_type, "purchaseToken": token}
    return {"subscriptionNotification": event}


RENEWED = create_subscription_event(2)
IN_GRACE_PERIOD = create_subscription_event(6)
REVOKED = create_subscription_event(12)
EXPIRED = create_subscription_event(13)
RESUBSCRIBED = create_subscription_event(4, "token-2")
RENEWAL_VOIDED = {"voidedPurchaseNotification": {"purchaseToken": "token-1", "productType": 1}}
PRODUCT_VOIDED = {"voidedPurchaseNotification": {"purchaseToken": "token-1", "productType": 2}}
PRODUCT_PURCHASED = {"oneTimeProductNotification": {"purchaseToken": "token-1"}}


def push_event(client, event, message_id="1", **token_overrides):
    body = create_push_body(message_id, **event)
    return client.post(PATH, json=body, headers=create_push_headers(**token_overrides))


def replay_events(client, engine, events):
    clear_tables(engine)
    for index, event in enumerate(events):
        assert push_event(client, event, str(index)).status_code == 204


@pytest.mark.parametrize(
    "overrides",
    [
        {"email": "other@example.com"},
        {"email_verified": False},
        {"aud": "https://other.example.com"},
        {"iss": "https://other.example.com"},
        {"exp": 1},
        {"key_id": "unknown"},
        {"key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
    ],
    ids=",".join,
)
def test_push_with_wrong_bearer_token_is_refused(client, engine, overrides):
    assert push_event(client, PRODUCT_VOIDED, **overrides).status_code == 401
    assert read_transactions(engine) == []


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-jwt"}])
def test_push_without_a_jwt_is_refused(client, headers):
    assert client.post(PATH, json=create_push_body("1"), headers=headers).status_code == 401


@pytest.mark.parametrize(
    "failure",
    [httpx.Response(500), httpx.Response(200, text="<html></html>"), httpx.ReadTimeout("timeout")],
)
def test_jwks_outage_returns_503(client, google_play, failure):
    google_play.responses_by_url[JWKS_URL] = failure
    assert push_event(client, PRODUCT_VOIDED).status_code == 503


def test_jwks_is_cached(client, engine, google_play):
    replay_events(client, engine, [PRODUCT_VOIDED, REVOKED])
    assert google_play.count_requests(JWKS_URL) == 1


@pytest.mark.parametrize("data", ["not base64", "bm90IGpzb24=", "e30=", "é", 5])
def test_malformed_message_data_is_named(client, data):
    body = {"message": {"messageId": "1", "data": data}}
    response = client.post(PATH, json=body, headers=create_push_headers())
    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"][:3] == ["body", "message", "data"]


@pytest.mark.parametrize(
    "event",
    [
        pytest.param({"testNotification": {}}, id="test notification"),
        pytest.param(PRODUCT_VOIDED | {"packageName": "com.example.other"}, id="other app"),
        pytest.param(RENEWED, id="unknown token"),
    ],
)
def test_irrelevant_event_is_acknowledged_and_not_stored(client, engine, event):
    assert push_event(client, event).status_code == 204
    assert read_transactions(engine) == []


def test_redelivered_message_does_not_query_google_again(client, google_play):
    google_play.set_subscription("token-1", "ACTIVE", FUTURE_TIME)
    assert [push_event(client, RENEWED).status_code for _ in range(2)] == [204, 204]
    assert google_play.count_requests(PURCHASES_URL) == 1


def test_message_that_failed_is_applied_on_redelivery(client, engine, google_play):
    google_play.set_response("subscriptionsv2", "token-1", httpx.Response(500))
    assert push_event(client, EXPIRED).status_code == 503

    google_play.set_subscription("token-1", "EXPIRED", PAST_TIME)
    push_event(client, EXPIRED)
    assert [row.expires_at_ms for row in read_transactions(engine)] == [PAST_MS]


@given(events=strategies.permutations([RENEWED, IN_GRACE_PERIOD, EXPIRED, RENEWAL_VOIDED]))
def test_old_events_and_refunds_keep_the_current_period(client, engine, google_play, events):
    google_play.set_subscription("token-1", "ACTIVE", FUTURE_TIME)
    replay_events(client, engine, events)
    assert [(row.state, row.expires_at_ms) for row in read_transactions(engine)] == [
        ("PAID", FUTURE_MS)
    ]


@given(events=strategies.permutations([RENEWED, RENEWAL_VOIDED, REVOKED, RESUBSCRIBED]))
def test_revocation_ends_its_token_but_not_a_resubscription(client, engine, google_play, events):
    google_play.set_subscription("token-1", "ACTIVE", FUTURE_TIME)
    google_play.set_subscription("token-2", "ACTIVE", FUTURE_TIME)
    replay_events(client, engine, events)
    assert post_purchase(client, "android", YEARLY, "token-1").json() == REVOKED_YEARLY
    assert post_purchase(client, "android", YEARLY, "token-2").json() == ACTIVE_YEARLY


@given(events=strategies.permutations([RENEWED, RESUBSCRIBED]))
def test_linked_token_is_revoked_in_any_order(client, engine, google_play, events):
    google_play.set_subscription("token-1", "CANCELED", FUTURE_TIME)
    google_play.set_subscription("token-2", "ACTIVE", FUTURE_TIME, linkedPurchaseToken="token-1")
    replay_events(client, engine, events)
    assert post_purchase(client, "android", YEARLY, "token-1").json() == REVOKED_YEARLY


@given(events=strategies.permutations([PRODUCT_PURCHASED, PRODUCT_VOIDED]))
def test_product_refund_ends_its_token_but_not_a_repurchase(client, engine, google_play, events):
    google_play.set_product("token-1", "PURCHASED")
    google_play.set_product("token-2", "PURCHASED")
    replay_events(client, engine, events)
    assert post_purchase(client, "android", LIFETIME, "token-1").json() == REVOKED_LIFETIME
    assert post_purchase(client, "android", LIFETIME, "token-2").json() == ACTIVE_LIFETIME
