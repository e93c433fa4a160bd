import pytest

VERIFY_PATH = "/v1/purchases/verify"
PATHS = [VERIFY_PATH, "/v1/notifications/apple", "/v1/notifications/google"]
JSON_HEADERS = {"Content-Type": "application/json"}
VALID_BODY = {"platform": "ios", "productId": "brushwood.lifetime", "token": "secret-token"}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("platform", "web"),
        ("productId", "brushwood.monthly"),
        ("token", ""),
        ("token", None),
        ("token", "secret-token\x00"),
        pytest.param("token", "secret-token" * 2000, id="token-too long"),
        ("childName", "Zoë"),
    ],
)
def test_invalid_field_is_named_without_echoing_the_token(client, field, value):
    response = client.post(VERIFY_PATH, json=VALID_BODY | {field: value})
    assert response.status_code == 422
    assert [item["loc"] for item in response.json()["detail"]] == [["body", field]]
    assert "secret-token" not in response.text


def test_missing_field_is_named_without_echoing_the_body(client):
    response = client.post(VERIFY_PATH, json={"platform": "ios", "token": "secret-token"})
    assert response.json() == {
        "detail": [{"loc": ["body", "productId"], "msg": "Field required", "type": "missing"}]
    }


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"{",
        b"[]",
        b"\xff",
        b'{"token": "\\ud800", "signedPayload": "\\ud800"}',
        b'{"\\ud800": 1}',
        pytest.param(b"[" * 50_000, id="deep nesting"),
    ],
)
def test_malformed_json_is_a_client_error(client, path, content):
    assert client.post(path, content=content, headers=JSON_HEADERS).is_client_error


@pytest.mark.parametrize("path", PATHS)
def test_body_over_64_kb_returns_413(client, path):
    assert client.post(path, content=b" " * 65_537, headers=JSON_HEADERS).status_code == 413


def test_chunked_body_over_64_kb_returns_413(client):
    chunks = iter([b" " * 40_000] * 2)
    assert client.post(VERIFY_PATH, content=chunks, headers=JSON_HEADERS).status_code == 413


def test_body_of_exactly_64_kb_is_accepted(client):
    content = b'{"platform": "ios", "productId": "brushwood.yearly", "token": "a"}'.ljust(65_536)
    assert client.post(VERIFY_PATH, content=content, headers=JSON_HEADERS).status_code == 200
