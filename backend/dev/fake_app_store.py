"""Signs App Store payloads with a generated certificate authority, for tests and benchmarks."""

import base64
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from app.stores.apple.verifier import AppStoreVerifier

APPLE_APP_ID = 1234567890
APP_IDENTITY = {"bundleId": "app.brushwood.kids", "environment": "Production"}
SIGNED_AT_MS = 1_700_000_000_000
NOT_VALID_BEFORE = datetime(2020, 1, 1, tzinfo=UTC)
NOT_VALID_AFTER = datetime(2025, 1, 1, tzinfo=UTC)
DER_NULL = b"\x05\x00"


class Signer(NamedTuple):
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def create_signer(name: str, issuer: Signer | None, oid: str | None, *, is_ca: bool) -> Signer:
    """Issue a certificate with Apple's curves; `issuer=None` makes it self-signed."""
    key = ec.generate_private_key(ec.SECP384R1() if is_ca else ec.SECP256R1())
    issuer_key = issuer.key if issuer else key
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    authority_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    key_usage = x509.KeyUsage(
        digital_signature=not is_ca,
        key_cert_sign=is_ca,
        crl_sign=is_ca,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(NOT_VALID_BEFORE)
        .not_valid_after(NOT_VALID_AFTER)
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(authority_key_id, critical=False)
    )
    if oid is not None:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), DER_NULL)
        builder = builder.add_extension(marker, critical=False)
    return Signer(key, builder.sign(issuer_key, hashes.SHA384()))


class FakeAppStore:
    def __init__(
        self,
        intermediate_oid: str | None = "1.2.840.113635.100.6.2.1",
        leaf_oid: str | None = "1.2.840.113635.100.6.11.1",
    ) -> None:
        self.root = create_signer("Test Root", None, None, is_ca=True)
        self.intermediate = create_signer("Test CA", self.root, intermediate_oid, is_ca=True)
        self.leaf = create_signer("Test Leaf", self.intermediate, leaf_oid, is_ca=False)

    def create_verifier(self) -> AppStoreVerifier:
        root_sha256 = self.root.certificate.fingerprint(hashes.SHA256()).hex()
        return AppStoreVerifier(APPLE_APP_ID, root_sha256)

    def encode_chain(self) -> list[str]:
        return [
            base64.b64encode(signer.certificate.public_bytes(Encoding.DER)).decode()
            for signer in (self.leaf, self.intermediate, self.root)
        ]

    def sign_payload(self, **fields: object) -> str:
        payload = {"signedDate": SIGNED_AT_MS} | fields
        return jwt.encode(payload, self.leaf.key, "ES256", {"x5c": self.encode_chain()})

    def sign_transaction(self, **overrides: object) -> str:
        """Sign a lifetime purchase, with `overrides` replacing its fields."""
        transaction = {
            "transactionId": "2000000001",
            "originalTransactionId": "2000000001",
            "productId": "brushwood.lifetime",
            "purchaseDate": SIGNED_AT_MS,
        }
        return self.sign_payload(**APP_IDENTITY | transaction | overrides)

    def sign_notification(self, data: dict[str, object], **overrides: object) -> str:
        notification = {
            "notificationType": "ONE_TIME_CHARGE",
            "notificationUUID": str(uuid4()),
            "data": {**APP_IDENTITY, "appAppleId": APPLE_APP_ID, **data},
        }
        return self.sign_payload(**notification | overrides)
