from collections.abc import Mapping
from typing import NamedTuple

import httpx

from app.errors import StoreUnavailableError

# An access-token refresh and one query must both fit in the app's 10-second timeout.
TIMEOUT_SECONDS = 4


def send_request(
    client: httpx.Client,
    method: str,
    url: str,
    headers: Mapping[str, str] | None = None,
    content: bytes | None = None,
) -> httpx.Response:
    try:
        return client.request(
            method, url, headers=headers, content=content, timeout=TIMEOUT_SECONDS
        )
    except httpx.HTTPError as error:
        # httpx's own message can contain the URL, and with it the purchase token.
        raise StoreUnavailableError(f"Google request failed with {type(error).__name__}") from error


def require_success(response: httpx.Response) -> None:
    if not response.is_success:
        raise StoreUnavailableError(f"{response.url.host} returned HTTP {response.status_code}")


class AuthResponse(NamedTuple):
    status: int
    headers: Mapping[str, str]
    data: bytes


def send_auth_request(
    client: httpx.Client, url: str, method: str, headers: Mapping[str, str], body: bytes
) -> AuthResponse:
    """Adapt `client` to google-auth's transport interface, which has no httpx implementation."""
    response = send_request(client, method, url, headers, body)
    require_success(response)
    return AuthResponse(response.status_code, response.headers, response.content)
