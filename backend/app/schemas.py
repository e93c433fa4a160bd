from typing import Literal

from pydantic import ConfigDict, Field

from app.camel_model import CamelModel
from app.entitlements import EntitlementStatus
from app.products import ProductId, ProductKind


class VerifyPurchaseRequest(CamelModel):
    model_config = ConfigDict(extra="forbid")

    platform: Literal["ios", "android"]
    product_id: ProductId
    token: str = Field(
        description="StoreKit's `jwsRepresentation` or Play Billing's `purchaseToken`.",
        min_length=1,
        max_length=16_384,
        pattern=r"^[!-~]+$",
        repr=False,
    )


class VerifyPurchaseResponse(CamelModel):
    status: EntitlementStatus = Field(description="`revoked` and `invalid` are definite refusals.")
    kind: ProductKind
    expires_at: int | None = Field(
        description="Epoch milliseconds for an active or expired yearly plan; otherwise null."
    )


class HealthResponse(CamelModel):
    status: Literal["ok"]


class ErrorResponse(CamelModel):
    detail: str
