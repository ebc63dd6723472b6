"""Verifies the App Store's JSON Web Signatures and the certificate chain inside them."""

import base64
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec

APPLE_ROOT_CA_G3_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
CHAIN_LENGTH = 3


class VerificationError(Exception):
    """The signed data does not come from the App Store, or is not for this app."""


def get_apple_root_fingerprint() -> str:
    return APPLE_ROOT_CA_G3_SHA256


def verify_signature(signed_data: str, *, root_fingerprint: str) -> dict[str, Any]:
    """Returns the payload if its chain ends at the root whose SHA-256 is `root_fingerprint`."""
    chain = load_chain(signed_data)
    verify_chain(chain, root_fingerprint=root_fingerprint)
    payload = decode_payload(signed_data, leaf=chain[0])
    # Apple rotates its certificates, and a transaction outlives the one that signed it.
    signed_at = get_signing_time(payload)
    for certificate in chain:
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise VerificationError("a certificate in x5c is not valid at signedDate")
    return payload


def load_chain(signed_data: str) -> list[x509.Certificate]:
    try:
        encoded_chain = jwt.get_unverified_header(signed_data).get("x5c")
    except jwt.PyJWTError as error:
        raise VerificationError("the value is not a compact JWS") from error
    if not isinstance(encoded_chain, list) or len(encoded_chain) != CHAIN_LENGTH:
        raise VerificationError(f"x5c must hold exactly {CHAIN_LENGTH} certificates")
    try:
        return [x509.load_der_x509_certificate(base64.b64decode(item)) for item in encoded_chain]
    except (TypeError, ValueError, x509.InvalidVersion) as error:
        raise VerificationError("x5c must hold base64 DER certificates") from error


def verify_chain(chain: list[x509.Certificate], *, root_fingerprint: str) -> None:
    leaf, intermediate, root = chain
    if root.fingerprint(hashes.SHA256()).hex() != root_fingerprint:
        raise VerificationError("x5c does not end at the pinned root")
    verify_certificate(intermediate, issuer=root, required_oid=INTERMEDIATE_OID)
    verify_certificate(leaf, issuer=intermediate, required_oid=LEAF_OID)


def verify_certificate(
    certificate: x509.Certificate, *, issuer: x509.Certificate, required_oid: x509.ObjectIdentifier
) -> None:
    try:
        certificate.verify_directly_issued_by(issuer)
    except (InvalidSignature, TypeError, ValueError) as error:
        raise VerificationError("a certificate in x5c is not issued by the next") from error
    if all(extension.oid != required_oid for extension in certificate.extensions):
        raise VerificationError(f"a certificate in x5c lacks OID {required_oid.dotted_string}")


def decode_payload(signed_data: str, *, leaf: x509.Certificate) -> dict[str, Any]:
    public_key = leaf.public_key()
    if not isinstance(public_key, ec.EllipticCurvePublicKey):
        raise VerificationError("the leaf certificate must hold an elliptic curve key")
    try:
        return jwt.decode(signed_data, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])
    except jwt.PyJWTError as error:
        raise VerificationError("the signature is not a valid ES256 signature") from error


def get_signing_time(payload: dict[str, Any]) -> datetime:
    milliseconds = payload.get("signedDate")
    if not isinstance(milliseconds, int | float):
        raise VerificationError("signedDate must be a time in milliseconds")
    return datetime.fromtimestamp(milliseconds / 1000, UTC)
