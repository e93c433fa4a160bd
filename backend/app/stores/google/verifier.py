import logging

import httpx
from google.oauth2.service_account import Credentials

from app.errors import InvalidTokenError
from app.products import APPLICATION_ID, ProductId
from app.snapshots import TransactionSnapshot
from app.stores.google.notifications import (
    PRODUCT_TYPE_ONE_TIME,
    SUBSCRIPTION_REVOKED,
    DeveloperNotification,
)
from app.stores.google.play_api import PlayApi
from app.stores.google.push_auth import PushAuthenticator
from app.stores.google.snapshots import (
    create_revoked_snapshot,
    fetch_product_snapshot,
    fetch_subscription_snapshot,
)

logger = logging.getLogger(__name__)


class GooglePlayVerifier:
    def __init__(
        self, client: httpx.Client, credentials: Credentials, push_audience: str, push_email: str
    ) -> None:
        self._api = PlayApi(client, credentials)
        self._push_authenticator = PushAuthenticator(client, push_audience, push_email)

    def verify_purchase(self, product_id: ProductId, token: str) -> TransactionSnapshot:
        if product_id is ProductId.YEARLY:
            return fetch_subscription_snapshot(self._api, token)
        return fetch_product_snapshot(self._api, token)

    def authenticate_push(self, bearer_token: str) -> None:
        self._push_authenticator.verify_token(bearer_token)

    def resolve_notification(
        self, notification: DeveloperNotification
    ) -> TransactionSnapshot | None:
        if notification.package_name != APPLICATION_ID:
            return None
        try:
            return self._resolve_event(notification)
        except InvalidTokenError as error:
            # An error response would make Pub/Sub redeliver the message for seven days.
            logger.warning("Google notification ignored: %s", error)
            return None

    def _resolve_event(self, notification: DeveloperNotification) -> TransactionSnapshot | None:
        if subscription := notification.subscription_notification:
            if subscription.notification_type == SUBSCRIPTION_REVOKED:
                return create_revoked_snapshot(subscription.purchase_token)
            return fetch_subscription_snapshot(self._api, subscription.purchase_token)
        if product := notification.one_time_product_notification:
            return fetch_product_snapshot(self._api, product.purchase_token)
        if voided := notification.voided_purchase_notification:
            if voided.product_type == PRODUCT_TYPE_ONE_TIME:
                return create_revoked_snapshot(voided.purchase_token)
            # The voided order may be an old renewal, so the current state decides.
            return fetch_subscription_snapshot(self._api, voided.purchase_token)
        return None
