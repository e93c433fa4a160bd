import logging

from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError

from app.errors import InvalidTokenError, StoreUnavailableError

logger = logging.getLogger(__name__)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI's default response also has "input", which would echo the token.
        detail = [{key: item[key] for key in ("loc", "msg", "type")} for item in error.errors()]
        return JSONResponse({"detail": detail}, status.HTTP_422_UNPROCESSABLE_CONTENT)

    @app.exception_handler(InvalidTokenError)
    async def handle_invalid_token(_: Request, error: InvalidTokenError) -> JSONResponse:
        logger.warning("Notification refused: %s", error)
        return JSONResponse({"detail": str(error)}, status.HTTP_401_UNAUTHORIZED)

    @app.exception_handler(StoreUnavailableError)
    async def handle_store_error(_: Request, error: StoreUnavailableError) -> JSONResponse:
        logger.error("Store unavailable: %s", error)
        return JSONResponse({"detail": "Store unavailable"}, status.HTTP_503_SERVICE_UNAVAILABLE)

    @app.exception_handler(SQLAlchemyError)
    async def handle_database_error(_: Request, error: SQLAlchemyError) -> JSONResponse:
        # The driver's message contains IP addresses and statement parameters.
        logger.error("Database unavailable: %s", type(error.__cause__ or error).__name__)
        return JSONResponse({"detail": "Database unavailable"}, status.HTTP_503_SERVICE_UNAVAILABLE)
