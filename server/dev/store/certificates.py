"""A certificate chain shaped like the App Store's. It is generated per process and never stored."""

import base64
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from billing.app_store.signatures import INTERMEDIATE_OID, LEAF_OID

DER_NULL = b"\x05\x00"
VALID_FROM = datetime(2020, 1, 1, tzinfo=UTC)
VALID_UNTIL = datetime(2099, 1, 1, tzinfo=UTC)


@dataclass(frozen=True, kw_only=True)
class Signer:
    """A private key with its certificate chain, its own certificate first."""

    key: ec.EllipticCurvePrivateKey
    chain: list[x509.Certificate]

    def sign_payload(self, payload: dict[str, Any]) -> str:
        x5c = [
            base64.b64encode(certificate.public_bytes(serialization.Encoding.DER)).decode()
            for certificate in self.chain
        ]
        return jwt.encode(payload, jwt.Key.load(self.key, "ES256"), "ES256", {"x5c": x5c})


def create_signer(
    name: str,
    *,
    issuer: Signer | None = None,
    oid: x509.ObjectIdentifier | None = None,
    valid_from: datetime = VALID_FROM,
    valid_until: datetime = VALID_UNTIL,
) -> Signer:
    """Without an `issuer` the certificate is a self-signed root."""
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, f"Fake App Store {name}")])
    builder = x509.CertificateBuilder(
        issuer_name=issuer.chain[0].subject if issuer else subject,
        subject_name=subject,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
    )
    builder = builder.not_valid_before(valid_from).not_valid_after(valid_until)
    if oid:
        builder = builder.add_extension(x509.UnrecognizedExtension(oid, DER_NULL), critical=False)
    certificate = builder.sign(issuer.key if issuer else key, hashes.SHA256())
    return Signer(key=key, chain=[certificate, *(issuer.chain if issuer else [])])


@dataclass(frozen=True, kw_only=True)
class Signers:
    root: Signer
    intermediate: Signer
    leaf: Signer


def create_signers() -> Signers:
    root = create_signer("root")
    intermediate = create_signer("intermediate", issuer=root, oid=INTERMEDIATE_OID)
    leaf = create_signer("leaf", issuer=intermediate, oid=LEAF_OID)
    return Signers(root=root, intermediate=intermediate, leaf=leaf)


SIGNERS = create_signers()


def get_root_fingerprint() -> str:
    return SIGNERS.root.chain[0].fingerprint(hashes.SHA256()).hex()
