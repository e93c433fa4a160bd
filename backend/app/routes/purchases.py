import logging

from fastapi import APIRouter

from app.clock import get_now_ms
from app.dependencies import SessionDependency, VerifiersDependency
from app.entitlements import Entitlement, EntitlementStatus, resolve_entitlement
from app.errors import InvalidTokenError
from app.products import KIND_BY_PRODUCT_ID
from app.repository import save_purchase
from app.schemas import VerifyPurchaseRequest, VerifyPurchaseResponse

logger = logging.getLogger(__name__)
router = APIRouter(prefix="/v1/purchases", tags=["purchases"])


@router.post("/verify")
def verify_purchase(
    body: VerifyPurchaseRequest, session: SessionDependency, verifiers: VerifiersDependency
) -> VerifyPurchaseResponse:
    """Verify a store token and return the current entitlement of its purchase. Idempotent."""
    verifier = verifiers.apple if body.platform == "ios" else verifiers.google
    try:
        snapshot = verifier.verify_purchase(body.product_id, body.token)
    except InvalidTokenError as error:
        logger.warning("Purchase refused on %s: %s", body.platform, error)
        entitlement = Entitlement(EntitlementStatus.INVALID)
    else:
        entitlement = resolve_entitlement(save_purchase(session, snapshot), get_now_ms())
    return VerifyPurchaseResponse(
        status=entitlement.status,
        kind=KIND_BY_PRODUCT_ID[body.product_id],
        expires_at=entitlement.expires_at_ms,
    )
