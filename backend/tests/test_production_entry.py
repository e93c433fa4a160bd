import json

import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dev.fake_google_play import OAUTH_URL, PUSH_AUDIENCE, PUSH_EMAIL, get_signing_key
from tests.helpers import INVALID_LIFETIME, LIFETIME, post_purchase
from tests.processes import run_until_exit, start_server


@pytest.fixture
def variables(database_url, tmp_path):
    pem = get_signing_key().private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    key = {"client_email": "api@example.com", "token_uri": OAUTH_URL, "private_key": pem.decode()}
    key_path = tmp_path / "key.json"
    key_path.write_text(json.dumps(key))
    return {
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "APPLE_APP_ID": "1234567890",
        "GOOGLE_SERVICE_ACCOUNT_FILE": str(key_path),
        "GOOGLE_PUSH_AUDIENCE": PUSH_AUDIENCE,
        "GOOGLE_PUSH_EMAIL": PUSH_EMAIL,
    }


def test_startup_fails_and_names_each_missing_setting(variables):
    exit_code, output = run_until_exit("app", **dict.fromkeys(variables, ""))
    assert exit_code == 1
    assert output.splitlines() == [
        "Environment variable DATABASE_URL: Field required",
        "Environment variable APPLE_APP_ID: Field required",
        "Environment variable GOOGLE_SERVICE_ACCOUNT_FILE: Field required",
        "Environment variable GOOGLE_PUSH_AUDIENCE: Field required",
        "Environment variable GOOGLE_PUSH_EMAIL: Field required",
        "See Settings in docs/server.md.",
    ]


def test_startup_fails_on_malformed_service_account_key(variables, tmp_path):
    (tmp_path / "key.json").write_text("{}")
    exit_code, output = run_until_exit("app", **variables)
    assert exit_code == 1
    assert output.startswith("GOOGLE_SERVICE_ACCOUNT_FILE:")


def test_sandbox_token_and_generated_ca_are_refused(variables, app_store):
    tokens = ["sandbox:brushwood.lifetime:1700000000000:a1", app_store.sign_transaction()]
    with start_server("app", **variables) as server:
        results = [post_purchase(server.client, "ios", LIFETIME, token).json() for token in tokens]
    assert results == [INVALID_LIFETIME, INVALID_LIFETIME]


def test_log_contains_no_token_or_ip_address(variables):
    with start_server("app", **variables) as server:
        post_purchase(server.client, "ios", LIFETIME, "secret-token")
        _, output = server.stop_server()
    assert "Purchase refused on ios" in output
    assert "secret-token" not in output
    assert "127.0.0.1" not in output
