from pydantic import Field

from app.camel_model import CamelModel


class AppleNotificationRequest(CamelModel):
    signed_payload: str = Field(min_length=1, repr=False)


class AppIdentity(CamelModel):
    bundle_id: str
    environment: str


class TransactionPayload(AppIdentity):
    transaction_id: str
    original_transaction_id: str
    product_id: str
    purchase_date: int
    signed_date: int
    expires_date: int | None = None
    revocation_date: int | None = None


class RenewalPayload(CamelModel):
    grace_period_expires_date: int = 0


class NotificationData(AppIdentity):
    app_apple_id: int | None = None
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class NotificationPayload(CamelModel):
    notification_type: str
    notification_uuid: str = Field(alias="notificationUUID")
    signed_date: int
    data: NotificationData | None = None
