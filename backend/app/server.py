"""Runs uvicorn with logging that contains no token and no IP address."""

import logging
import traceback
from types import TracebackType

import uvicorn
from fastapi import FastAPI

logger = logging.getLogger(__name__)

ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]


class RedactingFormatter(logging.Formatter):
    """Formats an exception as its stack and type, since its message can quote request data."""

    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802
        _, error, stack = ei
        return "".join([*traceback.format_tb(stack), type(error).__name__])


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s: %(message)s"))
    # At INFO, uvicorn logs addresses and httpx logs URLs that contain purchase tokens.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logger.setLevel(logging.INFO)


def run_server(app: FastAPI, host: str, port: int) -> None:
    configure_logging()
    logger.info("Starting the API on port %d", port)
    uvicorn.run(app, host=host, port=port, workers=1, log_config=None, access_log=False)
