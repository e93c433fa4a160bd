"""The fields of the Play Developer API's responses that verification reads."""

from pydantic import AwareDatetime

from app.camel_model import CamelModel


class LineItem(CamelModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class SubscriptionPurchase(CamelModel):
    subscription_state: str
    line_items: list[LineItem]
    linked_purchase_token: str | None = None


class PurchaseStateContext(CamelModel):
    purchase_state: str


class ProductPurchase(CamelModel):
    purchase_state_context: PurchaseStateContext
    product_line_item: list[LineItem]


class ErrorItem(CamelModel):
    reason: str


class ErrorBody(CamelModel):
    errors: tuple[ErrorItem, ...] = ()


class PlayErrorResponse(CamelModel):
    error: ErrorBody
