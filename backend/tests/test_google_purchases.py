import httpx
import pytest

from dev.fake_google_play import OAUTH_URL, PURCHASES_URL, create_error_response
from tests.helpers import (
    ACTIVE_LIFETIME,
    ACTIVE_YEARLY,
    EXPIRED_YEARLY,
    FUTURE_TIME,
    INVALID_LIFETIME,
    LIFETIME,
    PAST_TIME,
    REVOKED_LIFETIME,
    REVOKED_YEARLY,
    YEARLY,
    post_purchase,
)


def post_android_purchase(client, product_id, token="token-1"):
    return post_purchase(client, "android", product_id, token)


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("PURCHASED", ACTIVE_LIFETIME),
        ("PENDING", {"status": "pending", "kind": "lifetime", "expiresAt": None}),
        ("CANCELLED", REVOKED_LIFETIME),
    ],
)
def test_product_state_determines_entitlement(client, google_play, state, expected):
    google_play.set_product("token-1", state)
    assert post_android_purchase(client, LIFETIME).json() == expected


@pytest.mark.parametrize(
    ("state", "expiry_time", "expected"),
    [
        ("ACTIVE", FUTURE_TIME, ACTIVE_YEARLY),
        ("IN_GRACE_PERIOD", FUTURE_TIME, ACTIVE_YEARLY),
        ("CANCELED", FUTURE_TIME, ACTIVE_YEARLY),
        ("CANCELED", PAST_TIME, EXPIRED_YEARLY),
        ("EXPIRED", PAST_TIME, EXPIRED_YEARLY),
        ("PENDING", None, {"status": "pending", "kind": "yearly", "expiresAt": None}),
        ("PENDING_PURCHASE_CANCELED", None, REVOKED_YEARLY),
    ],
)
def test_subscription_state_determines_entitlement(
    client, google_play, state, expiry_time, expected
):
    google_play.set_subscription("token-1", state, expiry_time)
    assert post_android_purchase(client, YEARLY).json() == expected


@pytest.mark.parametrize("state", ["ON_HOLD", "PAUSED", "EXPIRED"])
def test_inactive_subscription_is_expired_despite_future_expiry(client, google_play, state):
    google_play.set_subscription("token-1", state, FUTURE_TIME)
    assert post_android_purchase(client, YEARLY).json()["status"] == "expired"


def test_subscription_that_google_deleted_is_expired(client, google_play):
    response = create_error_response(410, "subscriptionNoLongerAvailable")
    google_play.set_response("subscriptionsv2", "token-1", response)
    assert post_android_purchase(client, YEARLY).json()["status"] == "expired"


@pytest.mark.parametrize(
    ("new_state", "expected"),
    [
        ("ACTIVE", REVOKED_YEARLY),
        ("PENDING", ACTIVE_YEARLY),
        ("PENDING_PURCHASE_CANCELED", ACTIVE_YEARLY),
    ],
)
def test_only_paid_replacement_revokes_linked_token(client, google_play, new_state, expected):
    google_play.set_subscription("token-1", "CANCELED", FUTURE_TIME)
    google_play.set_subscription("token-2", new_state, FUTURE_TIME, linkedPurchaseToken="token-1")
    post_android_purchase(client, YEARLY, "token-2")
    assert post_android_purchase(client, YEARLY, "token-1").json() == expected


def test_token_of_another_product_is_invalid(client, google_play):
    google_play.set_product("token-1", "PURCHASED", product_id="brushwood.other")
    assert post_android_purchase(client, LIFETIME).json() == INVALID_LIFETIME


@pytest.mark.parametrize(
    ("status_code", "reason"),
    [
        (400, "invalid"),
        (400, "purchaseTokenDoesNotMatchPackageName"),
        (404, "purchaseTokenNotFound"),
        (410, "purchaseTokenNoLongerValid"),
    ],
)
def test_token_that_google_rejects_is_invalid(client, google_play, status_code, reason):
    google_play.set_response("productsv2", "token-1", create_error_response(status_code, reason))
    assert post_android_purchase(client, LIFETIME).json() == INVALID_LIFETIME


@pytest.mark.parametrize(
    "failure",
    [
        create_error_response(400, "unknownReason"),
        create_error_response(401, "permissionDenied"),
        create_error_response(403, "accessNotConfigured"),
        create_error_response(404, "applicationNotFound"),
        create_error_response(409, "concurrentUpdate"),
        create_error_response(429, "rateLimitExceeded"),
        create_error_response(500, "backendError"),
        httpx.Response(404, text="<html>Not Found</html>"),
        httpx.Response(200, json={}),
        httpx.ReadTimeout("timeout"),
        httpx.ConnectError("refused"),
    ],
    ids=repr,
)
def test_store_fault_or_configuration_error_returns_503(client, google_play, failure):
    google_play.set_response("productsv2", "token-1", failure)
    response = post_android_purchase(client, LIFETIME)
    assert (response.status_code, response.json()) == (503, {"detail": "Store unavailable"})


@pytest.mark.parametrize(("state", "expiry_time"), [("UNSPECIFIED", FUTURE_TIME), ("ACTIVE", None)])
def test_unrecognized_subscription_returns_503(client, google_play, state, expiry_time):
    google_play.set_subscription("token-1", state, expiry_time)
    assert post_android_purchase(client, YEARLY).status_code == 503


def test_subscription_without_line_items_returns_503(client, google_play):
    google_play.set_subscription("token-1", "ACTIVE", FUTURE_TIME, lineItems=[])
    assert post_android_purchase(client, YEARLY).status_code == 503


def test_unrecognized_product_state_returns_503(client, google_play):
    google_play.set_product("token-1", "PURCHASE_STATE_UNSPECIFIED")
    assert post_android_purchase(client, LIFETIME).status_code == 503


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(400, json={"error": "invalid_grant"}),
        httpx.Response(200, json={}),
        httpx.Response(200, text="<html></html>"),
    ],
)
def test_failed_access_token_request_returns_503(client, google_play, failure):
    google_play.responses_by_url[OAUTH_URL] = failure
    assert post_android_purchase(client, LIFETIME).status_code == 503


def test_access_token_is_reused(client, google_play):
    post_android_purchase(client, LIFETIME)
    post_android_purchase(client, YEARLY)
    assert google_play.count_requests(OAUTH_URL) == 1


def test_every_request_to_google_has_a_timeout(client, google_play):
    post_android_purchase(client, LIFETIME)
    assert [request.extensions["timeout"]["read"] for request in google_play.requests] == [4, 4]


def test_token_is_quoted_in_the_url(client, google_play):
    post_android_purchase(client, LIFETIME, "../a?b#c")
    assert google_play.requests[-1].url.raw_path.endswith(b"/productsv2/tokens/..%2Fa%3Fb%23c")


def test_dot_segment_token_is_refused_without_a_query(client, google_play):
    assert post_android_purchase(client, LIFETIME, "..").json() == INVALID_LIFETIME
    assert google_play.count_requests(PURCHASES_URL) == 0
