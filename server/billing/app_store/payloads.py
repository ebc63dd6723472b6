"""The fields that the server reads from the App Store's signed payloads."""

from datetime import datetime
from typing import Literal, TypeVar
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string
from pydantic import BaseModel, ConfigDict, Field, ValidationError, field_validator
from pydantic.alias_generators import to_camel

from billing.app_store.signatures import VerificationError, verify_signature
from billing.plans import PLANS_BY_PRODUCT_ID


class Payload(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, val_temporal_unit="milliseconds", frozen=True
    )


class EnvironmentPayload(Payload):
    # Apple does not sign the data of its other environments, Xcode and LocalTesting.
    environment: Literal["Production", "Sandbox"]

    @field_validator("environment")
    @classmethod
    def validate_environment(cls, environment: str) -> str:
        if environment == "Sandbox" and not settings.APP_STORE_ACCEPTS_SANDBOX:
            raise ValueError("APP_STORE_ACCEPTS_SANDBOX is false")
        return environment


class BundlePayload(EnvironmentPayload):
    bundle_id: str

    @field_validator("bundle_id")
    @classmethod
    def validate_bundle_id(cls, bundle_id: str) -> str:
        if bundle_id != settings.APP_STORE_BUNDLE_ID:
            raise ValueError(f"must be {settings.APP_STORE_BUNDLE_ID}")
        return bundle_id


class TransactionPayload(BundlePayload):
    transaction_id: str
    original_transaction_id: str
    product_id: str
    purchase_date: datetime
    expires_date: datetime
    signed_date: datetime
    app_account_token: UUID | None = None
    revocation_date: datetime | None = None
    is_upgraded: bool = False

    @field_validator("product_id")
    @classmethod
    def validate_product_id(cls, product_id: str) -> str:
        if product_id not in PLANS_BY_PRODUCT_ID:
            raise ValueError("must name a Plus or Ultimate plan")
        return product_id


class RenewalPayload(EnvironmentPayload):
    auto_renew_status: bool
    auto_renew_product_id: str = ""
    grace_period_expires_date: datetime | None = None
    signed_date: datetime


class NotificationData(BundlePayload):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class NotificationPayload(Payload):
    notification_uuid: UUID = Field(alias="notificationUUID")
    # Absent from notifications that are about no single purchase, such as a summary.
    data: NotificationData | None = None


PayloadType = TypeVar("PayloadType", bound=Payload)


def verify_payload(signed_data: str, payload_class: type[PayloadType]) -> PayloadType:
    """Returns the payload of `signed_data`, or raises VerificationError."""
    root_fingerprint = import_string(settings.APP_STORE_ROOT_FINGERPRINT_PROVIDER)()
    claims = verify_signature(signed_data, root_fingerprint=root_fingerprint)
    try:
        return payload_class.model_validate(claims)
    except ValidationError as error:
        problems = (f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
        raise VerificationError("; ".join(problems)) from error
