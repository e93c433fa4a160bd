import socket

from sqlalchemy import text

LIFETIME = "brushwood.lifetime"
YEARLY = "brushwood.yearly"

PAST_TIME, PAST_MS = "2024-01-01T00:00:00Z", 1_704_067_200_000
FUTURE_TIME, FUTURE_MS = "2100-01-01T00:00:00.123Z", 4_102_444_800_123

ACTIVE_LIFETIME = {"status": "active", "kind": "lifetime", "expiresAt": None}
REVOKED_LIFETIME = {"status": "revoked", "kind": "lifetime", "expiresAt": None}
INVALID_LIFETIME = {"status": "invalid", "kind": "lifetime", "expiresAt": None}
ACTIVE_YEARLY = {"status": "active", "kind": "yearly", "expiresAt": FUTURE_MS}
EXPIRED_YEARLY = {"status": "expired", "kind": "yearly", "expiresAt": PAST_MS}
REVOKED_YEARLY = {"status": "revoked", "kind": "yearly", "expiresAt": None}


def post_purchase(client, platform, product_id, token):
    body = {"platform": platform, "productId": product_id, "token": token}
    return client.post("/v1/purchases/verify", json=body)


def post_apple_notification(client, signed_payload):
    return client.post("/v1/notifications/apple", json={"signedPayload": signed_payload})


def read_transactions(engine):
    with engine.connect() as connection:
        return connection.execute(text("SELECT * FROM store_transaction")).all()


def clear_tables(engine):
    with engine.begin() as connection:
        connection.execute(text("DELETE FROM store_transaction"))
        connection.execute(text("DELETE FROM processed_notification"))


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]
