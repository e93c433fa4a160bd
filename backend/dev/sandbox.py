import re
from typing import NoReturn

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import Engine

from app.errors import InvalidTokenError
from app.main import create_app
from app.products import ProductId
from app.snapshots import TransactionSnapshot, TransactionState
from app.stores.interfaces import StoreVerifiers

YEAR_MS = 365 * 24 * 60 * 60 * 1000
TOKEN_PATTERN = re.compile(r"sandbox:(?P<product_id>[^:]+):(?P<purchased_at_ms>\d{1,15}):.+")


class SandboxVerifier:
    """Accepts the unsigned tokens of the app's sandbox store, on either platform."""

    def verify_purchase(self, product_id: ProductId, token: str) -> TransactionSnapshot:
        match = TOKEN_PATTERN.fullmatch(token)
        if match is None or match["product_id"] != product_id:
            raise InvalidTokenError(f"token is not sandbox:{product_id}:<purchasedAtMs>:<id>")
        purchased_at_ms = int(match["purchased_at_ms"])
        return TransactionSnapshot(
            purchase_id=token,
            transaction_id=token,
            state=TransactionState.PAID,
            purchased_at_ms=purchased_at_ms,
            expires_at_ms=purchased_at_ms + YEAR_MS if product_id is ProductId.YEARLY else None,
            observed_at_ms=purchased_at_ms,
        )

    def refuse_notification(self, _: object) -> NoReturn:
        raise InvalidTokenError("the sandbox store sends no notifications")

    verify_notification = authenticate_push = resolve_notification = refuse_notification


def create_sandbox_app(engine: Engine) -> FastAPI:
    app = create_app(engine, StoreVerifiers(apple=SandboxVerifier(), google=SandboxVerifier()))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["GET", "POST"], allow_headers=["*"]
    )
    return app
