"""Real-time developer notifications, as Pub/Sub pushes them."""

import base64
from typing import Annotated

from pydantic import BeforeValidator, Field, Json

from app.camel_model import CamelModel

SUBSCRIPTION_REVOKED = 12
PRODUCT_TYPE_ONE_TIME = 2


class PurchaseEvent(CamelModel):
    purchase_token: str = Field(min_length=1, repr=False)


class SubscriptionEvent(PurchaseEvent):
    notification_type: int


class VoidedPurchaseEvent(PurchaseEvent):
    product_type: int


class DeveloperNotification(CamelModel):
    package_name: str
    subscription_notification: SubscriptionEvent | None = None
    one_time_product_notification: PurchaseEvent | None = None
    voided_purchase_notification: VoidedPurchaseEvent | None = None


def _decode_base64(value: object) -> object:
    return base64.b64decode(value, validate=True) if isinstance(value, str) else value


class PubSubMessage(CamelModel):
    message_id: str = Field(min_length=1)
    data: Annotated[Json[DeveloperNotification], BeforeValidator(_decode_base64)] = Field(
        description="Base64-encoded JSON."
    )


class GoogleNotificationRequest(CamelModel):
    message: PubSubMessage
