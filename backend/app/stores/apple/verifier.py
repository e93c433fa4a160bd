from dataclasses import dataclass, replace

from app.errors import InvalidTokenError, StoreUnavailableError
from app.products import APPLICATION_ID, ProductId
from app.snapshots import TransactionSnapshot, TransactionState
from app.stores.apple.jws import APPLE_ROOT_SHA256, verify_jws
from app.stores.apple.payloads import (
    AppIdentity,
    NotificationPayload,
    RenewalPayload,
    TransactionPayload,
)
from app.stores.interfaces import VerifiedNotification
from app.stores.payloads import PayloadT, parse_store_payload

# App Review makes Sandbox purchases with the production build.
ACCEPTED_ENVIRONMENTS = {"Production", "Sandbox"}
GRACE_ENDING_TYPES = {"EXPIRED", "GRACE_PERIOD_EXPIRED"}


@dataclass(frozen=True)
class AppStoreVerifier:
    """Verifies Apple's signed data locally, without a network call."""

    apple_app_id: int
    root_sha256: str = APPLE_ROOT_SHA256

    def verify_purchase(self, product_id: ProductId, token: str) -> TransactionSnapshot:
        transaction = self._decode_transaction(token)
        if transaction.product_id != product_id:
            raise InvalidTokenError(f"signed productId is not {product_id}")
        return _create_snapshot(transaction)

    def verify_notification(self, signed_payload: str) -> VerifiedNotification | None:
        notification = self._decode_payload(NotificationPayload, signed_payload)
        data = notification.data
        if data is None:
            return None
        _check_app_identity(data)
        if data.environment == "Production" and data.app_apple_id != self.apple_app_id:
            raise InvalidTokenError("appAppleId does not match APPLE_APP_ID")
        if data.signed_transaction_info is None:
            return None

        # Every type carries the transaction's full state, so renewals, refunds and reversed
        # refunds need no branch of their own.
        snapshot = replace(
            _create_snapshot(self._decode_transaction(data.signed_transaction_info)),
            observed_at_ms=notification.signed_date,
            grace_expires_at_ms=self._get_grace_expiry(
                notification.notification_type, data.signed_renewal_info
            ),
        )
        return VerifiedNotification(f"apple:{notification.notification_uuid}", snapshot)

    def _get_grace_expiry(self, notification_type: str, renewal_token: str | None) -> int | None:
        if notification_type in GRACE_ENDING_TYPES:
            return 0
        if renewal_token is None:
            return None
        return self._decode_payload(RenewalPayload, renewal_token).grace_period_expires_date

    def _decode_transaction(self, token: str) -> TransactionPayload:
        transaction = self._decode_payload(TransactionPayload, token)
        _check_app_identity(transaction)
        return transaction

    def _decode_payload(self, model: type[PayloadT], token: str) -> PayloadT:
        return parse_store_payload(model, verify_jws(token, self.root_sha256))


def _check_app_identity(identity: AppIdentity) -> None:
    if identity.bundle_id != APPLICATION_ID:
        raise InvalidTokenError(f"bundleId is not {APPLICATION_ID}")
    if identity.environment not in ACCEPTED_ENVIRONMENTS:
        raise InvalidTokenError("environment is neither Production nor Sandbox")


def _create_snapshot(transaction: TransactionPayload) -> TransactionSnapshot:
    if transaction.product_id == ProductId.YEARLY and transaction.expires_date is None:
        raise StoreUnavailableError(
            f"{ProductId.YEARLY} has no expiresDate; check its product type"
        )
    is_revoked = transaction.revocation_date is not None
    return TransactionSnapshot(
        purchase_id=f"apple:{transaction.environment}:{transaction.original_transaction_id}",
        transaction_id=transaction.transaction_id,
        state=TransactionState.REVOKED if is_revoked else TransactionState.PAID,
        purchased_at_ms=transaction.purchase_date,
        expires_at_ms=transaction.expires_date,
        observed_at_ms=transaction.signed_date,
    )
