from collections.abc import Sequence
from enum import StrEnum
from typing import NamedTuple

from app.snapshots import TransactionState
from app.tables import StoreTransaction


class EntitlementStatus(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    PENDING = "pending"
    REVOKED = "revoked"
    INVALID = "invalid"


class Entitlement(NamedTuple):
    status: EntitlementStatus
    expires_at_ms: int | None = None


def resolve_entitlement(transactions: Sequence[StoreTransaction], now_ms: int) -> Entitlement:
    """Return the entitlement of the newest active transaction, or else of the newest one."""
    newest, *older = sorted(transactions, key=lambda row: row.purchased_at_ms, reverse=True)
    entitlements = [
        _resolve_transaction(newest, now_ms, newest.grace_expires_at_ms),
        # A renewal ends the grace period of the transaction before it.
        *(_resolve_transaction(row, now_ms, grace_expires_at_ms=0) for row in older),
    ]
    active = (item for item in entitlements if item.status is EntitlementStatus.ACTIVE)
    return next(active, entitlements[0])


def _resolve_transaction(
    transaction: StoreTransaction, now_ms: int, grace_expires_at_ms: int
) -> Entitlement:
    if transaction.state is TransactionState.REVOKED:
        return Entitlement(EntitlementStatus.REVOKED)
    if transaction.state is TransactionState.PENDING:
        return Entitlement(EntitlementStatus.PENDING)
    if transaction.expires_at_ms is None:
        return Entitlement(EntitlementStatus.ACTIVE)
    expires_at_ms = max(transaction.expires_at_ms, grace_expires_at_ms)
    status = EntitlementStatus.ACTIVE if expires_at_ms > now_ms else EntitlementStatus.EXPIRED
    return Entitlement(status, expires_at_ms)
