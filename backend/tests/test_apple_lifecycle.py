"""Each history lists events in the order Apple signed them; delivery order is arbitrary."""

from typing import NamedTuple

import pytest
from hypothesis import given, strategies

from dev.fake_app_store import SIGNED_AT_MS
from tests.helpers import (
    ACTIVE_LIFETIME,
    ACTIVE_YEARLY,
    EXPIRED_YEARLY,
    FUTURE_MS,
    LIFETIME,
    PAST_MS,
    REVOKED_LIFETIME,
    REVOKED_YEARLY,
    YEARLY,
    clear_tables,
    post_apple_notification,
    post_purchase,
)

# Not a notification type: the app sends the transaction for verification.
DEVICE = "DEVICE"
GRACE_MS = 4_000_000_000_000
IN_GRACE_PERIOD = {"status": "active", "kind": "yearly", "expiresAt": GRACE_MS}

UNLOCK = {"productId": LIFETIME, "transactionId": "1", "purchaseDate": 1}
SECOND_UNLOCK = {"productId": LIFETIME, "transactionId": "2", "purchaseDate": 2}
OLD_YEAR = {"productId": YEARLY, "transactionId": "1", "purchaseDate": 1, "expiresDate": PAST_MS}
NEW_YEAR = {"productId": YEARLY, "transactionId": "2", "purchaseDate": 2, "expiresDate": FUTURE_MS}
UNEXPIRED_OLD_YEAR = OLD_YEAR | {"expiresDate": FUTURE_MS - 1}
REVOCATION = {"revocationDate": PAST_MS}


class Event(NamedTuple):
    type: str
    transaction: dict
    grace_expires_at_ms: int | None = None


GRACE_STARTED = Event("DID_FAIL_TO_RENEW", OLD_YEAR, GRACE_MS)
RENEWED = Event("DID_RENEW", NEW_YEAR)
UNLOCK_REFUNDED = [Event(DEVICE, UNLOCK), Event("REFUND", UNLOCK | REVOCATION)]

HISTORIES = {
    "refund outlasts a JWS signed before it": (UNLOCK_REFUNDED, REVOKED_LIFETIME),
    "end of Family Sharing revokes": (
        [Event("ONE_TIME_CHARGE", UNLOCK), Event("REVOKE", UNLOCK | REVOCATION)],
        REVOKED_LIFETIME,
    ),
    "reversed refund restores access": (
        [*UNLOCK_REFUNDED, Event("REFUND_REVERSED", UNLOCK)],
        ACTIVE_LIFETIME,
    ),
    "repurchase after a refund is active": (
        [*UNLOCK_REFUNDED, Event(DEVICE, SECOND_UNLOCK)],
        ACTIVE_LIFETIME,
    ),
    "newer renewal stands": ([Event("DID_RENEW", UNEXPIRED_OLD_YEAR), RENEWED], ACTIVE_YEARLY),
    "extension moves the expiry": (
        [Event(DEVICE, OLD_YEAR), Event("RENEWAL_EXTENDED", OLD_YEAR | {"expiresDate": FUTURE_MS})],
        ACTIVE_YEARLY,
    ),
    "expiry ends access": (
        [Event("SUBSCRIBED", OLD_YEAR), Event("EXPIRED", OLD_YEAR)],
        EXPIRED_YEARLY,
    ),
    "refund of an old period keeps the newer one": (
        [Event(DEVICE, OLD_YEAR), RENEWED, Event("REFUND", OLD_YEAR | REVOCATION)],
        ACTIVE_YEARLY,
    ),
    "refund of the current period revokes": (
        [Event(DEVICE, OLD_YEAR), RENEWED, Event("REFUND", NEW_YEAR | REVOCATION)],
        REVOKED_YEARLY,
    ),
    "refund of an early renewal keeps the running period": (
        [Event(DEVICE, UNEXPIRED_OLD_YEAR), Event("REFUND", NEW_YEAR | REVOCATION)],
        ACTIVE_YEARLY | {"expiresAt": FUTURE_MS - 1},
    ),
    "resubscription after a refund is active": (
        [Event("REFUND", UNEXPIRED_OLD_YEAR | REVOCATION), Event("SUBSCRIBED", NEW_YEAR)],
        ACTIVE_YEARLY,
    ),
    "failed renewal without grace period expires": (
        [Event(DEVICE, OLD_YEAR), Event("DID_FAIL_TO_RENEW", OLD_YEAR)],
        EXPIRED_YEARLY,
    ),
    "grace period outlasts a newer device JWS": (
        [GRACE_STARTED, Event(DEVICE, OLD_YEAR)],
        IN_GRACE_PERIOD,
    ),
    "end of the grace period expires": (
        [GRACE_STARTED, Event("GRACE_PERIOD_EXPIRED", OLD_YEAR, GRACE_MS), Event(DEVICE, OLD_YEAR)],
        EXPIRED_YEARLY,
    ),
    "billing recovery replaces the grace period": ([GRACE_STARTED, RENEWED], ACTIVE_YEARLY),
    "refund after billing recovery does not resume the grace period": (
        [GRACE_STARTED, RENEWED, Event("REFUND", NEW_YEAR | REVOCATION)],
        REVOKED_YEARLY,
    ),
}


def deliver_event(client, app_store, index, event):
    signed_at_ms = SIGNED_AT_MS + index
    token = app_store.sign_transaction(**event.transaction, signedDate=signed_at_ms)
    if event.type == DEVICE:
        return post_purchase(client, "ios", event.transaction["productId"], token)

    grace_ms = event.grace_expires_at_ms
    renewal = {} if grace_ms is None else {"gracePeriodExpiresDate": grace_ms}
    signed_payload = app_store.sign_notification(
        {"signedTransactionInfo": token, "signedRenewalInfo": app_store.sign_payload(**renewal)},
        notificationType=event.type,
        notificationUUID=str(index),
        signedDate=signed_at_ms,
    )
    return post_apple_notification(client, signed_payload)


@pytest.mark.parametrize("history_name", HISTORIES)
@given(data=strategies.data())
def test_entitlement_is_independent_of_order_and_redelivery(
    client, engine, app_store, history_name, data
):
    events, expected = HISTORIES[history_name]
    indexes = range(len(events))
    repeated_index = data.draw(strategies.sampled_from(indexes))
    clear_tables(engine)

    for index in data.draw(strategies.permutations([*indexes, repeated_index])):
        assert deliver_event(client, app_store, index, events[index]).is_success

    oldest_jws = Event(DEVICE, events[0].transaction)
    assert deliver_event(client, app_store, 0, oldest_jws).json() == expected


def test_refund_wins_against_a_jws_with_the_same_signed_date(client, app_store):
    for event in UNLOCK_REFUNDED:
        deliver_event(client, app_store, 0, event)
    assert deliver_event(client, app_store, 0, Event(DEVICE, UNLOCK)).json() == REVOKED_LIFETIME
