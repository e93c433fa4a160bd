from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from sqlalchemy import Engine
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from app.error_handlers import add_error_handlers
from app.routes import health, notifications, purchases
from app.schemas import ErrorResponse
from app.stores.interfaces import StoreVerifiers

MAX_BODY_BYTES = 64 * 1024


def create_app(engine: Engine, verifiers: StoreVerifiers) -> FastAPI:
    app = FastAPI(
        title="Brushwood purchase verification",
        version="1.0.0",
        lifespan=_dispose_engine_on_shutdown,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        # Telemetry would record client addresses and request data.
        telemetry={"auto_configure": False, "logs": False, "metrics": False, "tracing": False},
        responses={
            413: {"description": f"The body exceeds {MAX_BODY_BYTES} bytes."},
            503: {"model": ErrorResponse, "description": "The database or store is unavailable."},
        },
    )
    app.state.engine = engine
    app.state.verifiers = verifiers
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    add_error_handlers(app)
    app.include_router(health.router)
    app.include_router(purchases.router)
    app.include_router(notifications.router)
    return app


@asynccontextmanager
async def _dispose_engine_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.engine.dispose()
