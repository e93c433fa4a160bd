from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError
from pydantic import Base64Bytes, BaseModel, Field

from app.camel_model import CamelModel
from app.errors import InvalidTokenError

# Apple Root CA - G3, valid until 2039-04-30.
APPLE_ROOT_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class _Header(BaseModel):
    x5c: tuple[Base64Bytes, Base64Bytes, Base64Bytes]


class _DatedPayload(CamelModel):
    # The bounds keep the value within datetime's range.
    signed_date: int = Field(ge=0, lt=10**13)


def verify_jws(token: str, root_sha256: str) -> bytes:
    """Return the payload of `token` if its signer chains to the root `root_sha256`."""
    try:
        unverified = jwt.decode_complete(token, options={"verify_signature": False})
        header = _Header.model_validate(unverified["header"])
        signed_at_ms = _DatedPayload.model_validate(unverified["payload"]).signed_date
        chain = [x509.load_der_x509_certificate(der) for der in header.x5c]
        public_key = _verify_chain(chain, root_sha256, signed_at_ms)
        payload: bytes = jwt.PyJWS().decode(token, public_key, algorithms=["ES256"])
    except (jwt.PyJWTError, VerificationError, x509.InvalidVersion, ValueError) as error:
        raise InvalidTokenError(f"JWS verification failed with {type(error).__name__}") from error
    return payload


def _verify_chain(
    chain: list[x509.Certificate], root_sha256: str, signed_at_ms: int
) -> EllipticCurvePublicKey:
    leaf, intermediate, root = chain
    if root.fingerprint(hashes.SHA256()).hex() != root_sha256:
        raise InvalidTokenError("x5c root does not match the pinned fingerprint")

    verifier = (
        PolicyBuilder()
        .store(Store([root]))
        # A lifetime purchase outlives the certificate that signed it.
        .time(datetime.fromtimestamp(signed_at_ms / 1000, UTC))
        # Apple's leaf has no subjectAltName, which the default policy requires.
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    if verifier.verify(leaf, [intermediate]).chain != chain:
        raise InvalidTokenError("x5c leaf was not issued by the x5c intermediate")
    _require_extension(leaf, LEAF_OID)
    _require_extension(intermediate, INTERMEDIATE_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidTokenError("x5c leaf has no elliptic-curve key")
    return public_key


def _require_extension(certificate: x509.Certificate, oid: x509.ObjectIdentifier) -> None:
    if all(extension.oid != oid for extension in certificate.extensions):
        raise InvalidTokenError(f"x5c certificate lacks extension {oid.dotted_string}")
