import time

import httpx
import jwt

from app.errors import InvalidTokenError, StoreUnavailableError
from app.stores.google.transport import require_success, send_request

JWKS_URL = "https://www.googleapis.com/oauth2/v3/certs"
ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
# An unknown key id forces no refresh, so forged requests cause no traffic to Google. Pub/Sub
# redelivers a message that is refused during a key rotation.
JWKS_TTL_SECONDS = 600


class PushAuthenticator:
    """Checks the OpenID Connect token of a Pub/Sub push request."""

    def __init__(self, client: httpx.Client, audience: str, sender_email: str) -> None:
        self._client = client
        self._audience = audience
        self._sender_email = sender_email
        self._key_set: jwt.PyJWKSet | None = None
        self._key_set_expires_at = 0.0

    def verify_token(self, token: str) -> None:
        try:
            key_id = jwt.get_unverified_header(token)["kid"]
            claims = jwt.decode(
                token,
                self._get_key_set()[key_id],
                algorithms=["RS256"],
                audience=self._audience,
                issuer=ISSUERS,
                # A new token's iat is in the future whenever this host's clock lags Google's.
                options={"require": ["exp"], "verify_iat": False},
            )
        except (jwt.PyJWTError, KeyError) as error:
            raise InvalidTokenError(f"bearer token failed with {type(error).__name__}") from error
        if claims.get("email") != self._sender_email or claims.get("email_verified") is not True:
            raise InvalidTokenError("email claim is unverified or is not GOOGLE_PUSH_EMAIL")

    def _get_key_set(self) -> jwt.PyJWKSet:
        if self._key_set is None or time.monotonic() >= self._key_set_expires_at:
            self._key_set = self._fetch_key_set()
            self._key_set_expires_at = time.monotonic() + JWKS_TTL_SECONDS
        return self._key_set

    def _fetch_key_set(self) -> jwt.PyJWKSet:
        response = send_request(self._client, "GET", JWKS_URL)
        require_success(response)
        try:
            return jwt.PyJWKSet.from_json(response.text)
        except (jwt.PyJWTError, ValueError) as error:
            raise StoreUnavailableError("Google's JWKS response is malformed") from error
