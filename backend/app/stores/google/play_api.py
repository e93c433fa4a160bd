from functools import partial
from http import HTTPStatus
from urllib.parse import quote

import httpx
from google.auth.exceptions import GoogleAuthError
from google.oauth2.service_account import Credentials

from app.errors import InvalidTokenError, StoreUnavailableError
from app.products import APPLICATION_ID
from app.stores.google.payloads import PlayErrorResponse, ProductPurchase, SubscriptionPurchase
from app.stores.google.transport import require_success, send_auth_request, send_request
from app.stores.payloads import parse_store_payload

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
PURCHASES_URL = f"{API_URL}/applications/{APPLICATION_ID}/purchases"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"

# HTTP 400 and 404 also report configuration errors such as applicationNotFound, so only these
# reasons are a verdict on the token.
INVALID_TOKEN_REASONS = {
    "invalid",
    "invalidValue",
    "purchaseTokenDoesNotMatchPackageName",
    "purchaseTokenDoesNotMatchProductId",
    "purchaseTokenMismatch",
    "purchaseTokenNotFound",
}


class PurchaseGoneError(InvalidTokenError):
    """Google no longer keeps the purchase (HTTP 410)."""


class PlayApi:
    def __init__(self, client: httpx.Client, credentials: Credentials) -> None:
        self._client = client
        self._credentials = credentials.with_scopes([SCOPE])

    def fetch_subscription(self, token: str) -> SubscriptionPurchase:
        content = self._fetch_purchase("subscriptionsv2", token)
        return parse_store_payload(SubscriptionPurchase, content)

    def fetch_product(self, token: str) -> ProductPurchase:
        return parse_store_payload(ProductPurchase, self._fetch_purchase("productsv2", token))

    def _fetch_purchase(self, resource: str, token: str) -> bytes:
        if token in {".", ".."}:
            raise InvalidTokenError("token is a dot segment, which URL quoting does not escape")
        url = f"{PURCHASES_URL}/{resource}/tokens/{quote(token, safe='')}"
        headers = {"Authorization": f"Bearer {self._get_access_token()}"}
        response = send_request(self._client, "GET", url, headers)
        _check_response(response)
        return response.content

    def _get_access_token(self) -> str:
        if not self._credentials.valid:
            try:
                self._credentials.refresh(partial(send_auth_request, self._client))
            # google-auth raises TypeError if the response is not a JSON object.
            except (GoogleAuthError, TypeError) as error:
                raise StoreUnavailableError("Google issued no access token") from error
        return str(self._credentials.token)


def _check_response(response: httpx.Response) -> None:
    if response.status_code == HTTPStatus.GONE:
        raise PurchaseGoneError("Play Developer API returned HTTP 410")
    if response.status_code in {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND}:
        body = parse_store_payload(PlayErrorResponse, response.content)
        reasons = {item.reason for item in body.error.errors}
        if reasons & INVALID_TOKEN_REASONS:
            raise InvalidTokenError(f"Play Developer API rejected the token: {reasons}")
        raise StoreUnavailableError(f"Play Developer API rejected the request: {reasons}")
    require_success(response)
