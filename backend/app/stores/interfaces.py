"""What the routes need from a store. Methods raise InvalidTokenError or StoreUnavailableError."""

from dataclasses import dataclass
from typing import NamedTuple, Protocol

from app.products import ProductId
from app.snapshots import TransactionSnapshot
from app.stores.google.notifications import DeveloperNotification


class VerifiedNotification(NamedTuple):
    notification_id: str
    snapshot: TransactionSnapshot


class PurchaseVerifier(Protocol):
    def verify_purchase(self, product_id: ProductId, token: str) -> TransactionSnapshot: ...


class AppleVerifier(PurchaseVerifier, Protocol):
    def verify_notification(self, signed_payload: str, /) -> VerifiedNotification | None:
        """Return None for an authentic notification that concerns no transaction."""


class GoogleVerifier(PurchaseVerifier, Protocol):
    def authenticate_push(self, bearer_token: str, /) -> None: ...

    def resolve_notification(
        self, notification: DeveloperNotification, /
    ) -> TransactionSnapshot | None:
        """Return None for a notification that concerns no purchase of this app."""


@dataclass(frozen=True)
class StoreVerifiers:
    apple: AppleVerifier
    google: GoogleVerifier
