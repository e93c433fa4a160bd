import pytest

from dev.fake_app_store import SIGNED_AT_MS, FakeAppStore
from tests.helpers import (
    ACTIVE_LIFETIME,
    LIFETIME,
    PAST_MS,
    REVOKED_LIFETIME,
    post_apple_notification,
    post_purchase,
    read_transactions,
)


@pytest.fixture
def refund_data(app_store):
    return {"signedTransactionInfo": app_store.sign_transaction(revocationDate=PAST_MS)}


def test_notification_from_wrong_root_is_refused(client, engine, refund_data):
    response = post_apple_notification(client, FakeAppStore().sign_notification(refund_data))
    assert response.status_code == 401
    assert read_transactions(engine) == []


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "com.example.other"},
        {"appAppleId": 1},
        {"environment": "Xcode"},
        {"signedTransactionInfo": FakeAppStore().sign_transaction()},
        {"signedRenewalInfo": FakeAppStore().sign_payload()},
    ],
    ids=",".join,
)
def test_notification_with_wrong_data_is_refused(client, app_store, refund_data, overrides):
    signed_payload = app_store.sign_notification(refund_data | overrides)
    assert post_apple_notification(client, signed_payload).status_code == 401


def test_sandbox_notification_needs_no_app_apple_id(client, app_store):
    refund = app_store.sign_transaction(environment="Sandbox", revocationDate=PAST_MS)
    data = {"environment": "Sandbox", "appAppleId": None, "signedTransactionInfo": refund}
    post_apple_notification(client, app_store.sign_notification(data))

    token = app_store.sign_transaction(environment="Sandbox")
    assert post_purchase(client, "ios", LIFETIME, token).json() == REVOKED_LIFETIME


def test_notification_without_transaction_is_acknowledged(client, app_store):
    signed_payload = app_store.sign_notification({}, notificationType="TEST")
    assert post_apple_notification(client, signed_payload).status_code == 204


def test_notification_without_data_is_acknowledged(client, app_store):
    signed_payload = app_store.sign_payload(
        notificationType="RESCIND_CONSENT", notificationUUID="1"
    )
    assert post_apple_notification(client, signed_payload).status_code == 204


def test_repeated_notification_uuid_is_not_applied(client, app_store, refund_data):
    token = app_store.sign_transaction()
    first = app_store.sign_notification({"signedTransactionInfo": token}, notificationUUID="1")
    second = app_store.sign_notification(
        refund_data, notificationUUID="1", signedDate=SIGNED_AT_MS + 1
    )
    post_apple_notification(client, first)

    assert post_apple_notification(client, second).status_code == 204
    assert post_purchase(client, "ios", LIFETIME, token).json() == ACTIVE_LIFETIME
