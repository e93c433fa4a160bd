"""Answers requests to Google through httpx.MockTransport, for tests and benchmarks."""

import base64
import json
import time
from functools import cache

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from google.auth.crypt import RSASigner
from google.oauth2.service_account import Credentials
from jwt.algorithms import RSAAlgorithm

from app.stores.google.verifier import GooglePlayVerifier

OAUTH_URL = "https://oauth2.googleapis.com/token"
JWKS_URL = "https://www.googleapis.com/oauth2/v3/certs"
PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    "/applications/app.brushwood.kids/purchases"
)
PUSH_AUDIENCE = "https://api.example.com/v1/notifications/google"
PUSH_EMAIL = "push@example.com"


@cache
def get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def create_error_response(status_code: int, reason: str) -> httpx.Response:
    return httpx.Response(status_code, json={"error": {"errors": [{"reason": reason}]}})


def create_push_headers(
    key: rsa.RSAPrivateKey | None = None, key_id: str = "key-1", **overrides: object
) -> dict[str, str]:
    claims = {
        "iss": "https://accounts.google.com",
        "aud": PUSH_AUDIENCE,
        "email": PUSH_EMAIL,
        "email_verified": True,
        "exp": int(time.time()) + 3600,
    }
    token = jwt.encode(claims | overrides, key or get_signing_key(), "RS256", {"kid": key_id})
    return {"Authorization": f"Bearer {token}"}


def create_push_body(message_id: str, **fields: object) -> dict[str, object]:
    data = json.dumps({"packageName": "app.brushwood.kids"} | fields).encode()
    return {"message": {"messageId": message_id, "data": base64.b64encode(data).decode()}}


class FakeGooglePlay:
    def __init__(self) -> None:
        public_key = RSAAlgorithm.to_jwk(get_signing_key().public_key(), as_dict=True)
        self.requests: list[httpx.Request] = []
        self.responses_by_url: dict[str, httpx.Response | Exception] = {
            OAUTH_URL: httpx.Response(200, json={"access_token": "access-1", "expires_in": 3600}),
            JWKS_URL: httpx.Response(200, json={"keys": [public_key | {"kid": "key-1"}]}),
        }

    def create_verifier(self) -> GooglePlayVerifier:
        client = httpx.Client(transport=httpx.MockTransport(self._handle_request))
        credentials = Credentials(RSASigner(get_signing_key()), "api@example.com", OAUTH_URL)
        return GooglePlayVerifier(client, credentials, PUSH_AUDIENCE, PUSH_EMAIL)

    def set_response(self, resource: str, token: str, response: httpx.Response | Exception) -> None:
        self.responses_by_url[f"{PURCHASES_URL}/{resource}/tokens/{token}"] = response

    def set_product(self, token: str, state: str, product_id: str = "brushwood.lifetime") -> None:
        purchase = {
            "purchaseStateContext": {"purchaseState": state},
            "productLineItem": [{"productId": product_id}],
        }
        self.set_response("productsv2", token, httpx.Response(200, json=purchase))

    def set_subscription(
        self, token: str, state: str, expiry_time: str | None, **fields: object
    ) -> None:
        purchase = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "lineItems": [{"productId": "brushwood.yearly", "expiryTime": expiry_time}],
        }
        self.set_response("subscriptionsv2", token, httpx.Response(200, json=purchase | fields))

    def count_requests(self, url_prefix: str) -> int:
        return sum(str(request.url).startswith(url_prefix) for request in self.requests)

    def _handle_request(self, request: httpx.Request) -> httpx.Response:
        self.requests.append(request)
        url = str(request.url)
        is_authorized = request.headers.get("Authorization") == "Bearer access-1"
        if url.startswith(PURCHASES_URL) and not is_authorized:
            return create_error_response(401, "authError")
        response = self.responses_by_url.get(url, create_error_response(400, "invalid"))
        if isinstance(response, Exception):
            raise response
        return httpx.Response(response.status_code, content=response.content)
