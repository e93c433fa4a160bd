"""Converts Google's purchases to snapshots. Renewals keep their token, so a token has one row."""

from dataclasses import replace

from app.clock import get_now_ms
from app.errors import InvalidTokenError, StoreUnavailableError
from app.products import ProductId
from app.snapshots import TERMINAL_OBSERVED_AT_MS, TransactionSnapshot, TransactionState
from app.stores.google.payloads import LineItem
from app.stores.google.play_api import PlayApi, PurchaseGoneError

PRODUCT_STATES = {
    "PURCHASED": TransactionState.PAID,
    "PENDING": TransactionState.PENDING,
    "CANCELLED": TransactionState.REVOKED,
}
UNPAID_SUBSCRIPTION_STATES = {
    "PENDING": TransactionState.PENDING,
    "PENDING_PURCHASE_CANCELED": TransactionState.REVOKED,
}
ACTIVE_SUBSCRIPTION_STATES = {"ACTIVE", "IN_GRACE_PERIOD", "CANCELED"}
INACTIVE_SUBSCRIPTION_STATES = {"ON_HOLD", "PAUSED", "EXPIRED"}


def fetch_product_snapshot(api: PlayApi, token: str) -> TransactionSnapshot:
    # Read before the request, so that a slow response cannot overwrite a newer one.
    observed_at_ms = get_now_ms()
    purchase = api.fetch_product(token)
    _require_line_item(purchase.product_line_item, ProductId.LIFETIME)
    state = purchase.purchase_state_context.purchase_state
    if state not in PRODUCT_STATES:
        raise StoreUnavailableError(f"unknown purchaseState {state!r}")
    return _create_snapshot(token, PRODUCT_STATES[state], observed_at_ms)


def fetch_subscription_snapshot(api: PlayApi, token: str) -> TransactionSnapshot:
    observed_at_ms = get_now_ms()
    try:
        purchase = api.fetch_subscription(token)
    except PurchaseGoneError:
        # Google deletes a subscription, and its expiry time, 60 days after it expires.
        return _create_snapshot(token, TransactionState.PAID, observed_at_ms, observed_at_ms)

    line_item = _require_line_item(purchase.line_items, ProductId.YEARLY)
    state = purchase.subscription_state.removeprefix("SUBSCRIPTION_STATE_")
    if state in UNPAID_SUBSCRIPTION_STATES:
        # The linked purchase stays valid until its replacement is paid for.
        return _create_snapshot(token, UNPAID_SUBSCRIPTION_STATES[state], observed_at_ms)

    expires_at_ms = _get_access_expiry(state, line_item, observed_at_ms)
    snapshot = _create_snapshot(token, TransactionState.PAID, observed_at_ms, expires_at_ms)
    if purchase.linked_purchase_token is None:
        return snapshot
    return replace(snapshot, replaced=create_revoked_snapshot(purchase.linked_purchase_token))


def create_revoked_snapshot(token: str) -> TransactionSnapshot:
    """Revoke `token` permanently. Buying again issues a new token."""
    return _create_snapshot(token, TransactionState.REVOKED, TERMINAL_OBSERVED_AT_MS)


def _get_access_expiry(state: str, line_item: LineItem, observed_at_ms: int) -> int:
    if line_item.expiry_time is None:
        raise StoreUnavailableError(f"subscription in state {state!r} has no expiryTime")
    expires_at_ms = round(line_item.expiry_time.timestamp() * 1000)
    if state in ACTIVE_SUBSCRIPTION_STATES:
        return expires_at_ms
    if state in INACTIVE_SUBSCRIPTION_STATES:
        return min(expires_at_ms, observed_at_ms)
    raise StoreUnavailableError(f"unknown subscriptionState {state!r}")


def _require_line_item(line_items: list[LineItem], product_id: ProductId) -> LineItem:
    if not line_items:
        raise StoreUnavailableError("purchase has no line items")
    for line_item in line_items:
        if line_item.product_id == product_id:
            return line_item
    raise InvalidTokenError(f"purchase has no line item for {product_id}")


def _create_snapshot(
    token: str, state: TransactionState, observed_at_ms: int, expires_at_ms: int | None = None
) -> TransactionSnapshot:
    return TransactionSnapshot(
        purchase_id=f"google:{token}",
        transaction_id=token,
        state=state,
        expires_at_ms=expires_at_ms,
        observed_at_ms=observed_at_ms,
    )
