from dataclasses import dataclass
from enum import StrEnum

# The observed_at_ms of a state that no later snapshot may replace (PostgreSQL's bigint maximum).
TERMINAL_OBSERVED_AT_MS = 2**63 - 1


class TransactionState(StrEnum):
    PAID = "paid"
    PENDING = "pending"
    REVOKED = "revoked"


@dataclass(frozen=True, kw_only=True, repr=False)
class TransactionSnapshot:
    """A store's statement about one transaction. It has no repr because its ids can be tokens.

    Attributes:
        purchase_id: Shared by all renewals of a subscription.
        purchased_at_ms: Orders the transactions of one purchase.
        observed_at_ms: Orders the snapshots of one transaction.
        grace_expires_at_ms: 0 if there is no grace period; None if the source does not say.
        replaced: The terminal snapshot of the purchase that this one replaces.
    """

    purchase_id: str
    transaction_id: str
    state: TransactionState
    observed_at_ms: int
    purchased_at_ms: int = 0
    expires_at_ms: int | None = None
    grace_expires_at_ms: int | None = None
    replaced: "TransactionSnapshot | None" = None
