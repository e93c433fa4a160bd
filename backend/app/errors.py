"""Verification errors. Their messages are logged, so they never contain request data."""


class InvalidTokenError(Exception):
    """The token is malformed, forged, or issued for another app or product."""


class StoreUnavailableError(Exception):
    """A store fault or a configuration error prevents a verdict."""
