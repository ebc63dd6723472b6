"""The accounts behind the fake Apple's buttons, and fresh ones for browser tests."""

import secrets
from dataclasses import dataclass
from decimal import Decimal

from dateutil.relativedelta import relativedelta
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from billing.allowance import get_allowance
from billing.models import BillingPeriod, Entitlement, Tier
from billing.services import charge_allowance


@dataclass(frozen=True, kw_only=True)
class Login:
    subject: str
    title: str
    description: str
    glyph: str
    tier: Tier = Tier.FREE
    spoken_level: Decimal | None = None

    @property
    def email(self) -> str:
        return f"{self.subject}@example.com"


SEEDED_LOGINS = [
    Login(
        subject="returning",
        title="Returning learner",
        description="Free plan, trial already used",
        glyph="回",
        spoken_level=Decimal("2.0"),
    ),
    Login(
        subject="plus",
        title="Plus subscriber",
        description="60 minutes a month and every lesson",
        glyph="加",
        tier=Tier.PLUS,
        spoken_level=Decimal("2.0"),
    ),
    Login(
        subject="ultimate",
        title="Ultimate subscriber",
        description="150 minutes a month and practice tests",
        glyph="顶",
        tier=Tier.ULTIMATE,
        spoken_level=Decimal("3.5"),
    ),
]


def generate_subject() -> str:
    return f"learner-{secrets.token_hex(4)}"


def list_test_logins() -> list[Login]:
    new_login = Login(
        subject=generate_subject(),
        title="New learner",
        description="A fresh account with its 10-minute trial",
        glyph="新",
    )
    return [new_login, *SEEDED_LOGINS]


def seed_logins() -> None:
    """Creates the missing accounts and renews lapsed subscriptions. Progress is kept."""
    for login in SEEDED_LOGINS:
        user, _ = User.objects.get_or_create(
            apple_sub=login.subject,
            defaults={"email": login.email, "spoken_level": login.spoken_level, "trial_used": True},
        )
        if get_allowance(user=user, now=timezone.now()).tier == Tier.FREE:
            grant_tier(user, login.tier)


@transaction.atomic
def create_test_user(
    *, tier: str = Tier.FREE, remaining_seconds: int | None = None, **user_fields: object
) -> User:
    subject = generate_subject()
    user = User.objects.create(apple_sub=subject, email=f"{subject}@example.com", **user_fields)
    grant_tier(user, tier)
    if remaining_seconds is not None:
        spend_allowance(user, remaining_seconds=remaining_seconds)
    return user


def spend_allowance(user: User, *, remaining_seconds: int) -> None:
    """Charges a subscriber's current period until at most `remaining_seconds` are left."""
    allowance = get_allowance(user=user, now=timezone.now())
    if allowance.period_start is not None:
        used_seconds = max(allowance.remaining_seconds - remaining_seconds, 0)
        charge_allowance(user_id=user.id, period_start=allowance.period_start, seconds=used_seconds)


def grant_tier(user: User, tier: str) -> None:
    if tier == Tier.FREE:
        return
    now = timezone.now()
    Entitlement.objects.create(
        user=user,
        tier=tier,
        billing_period=BillingPeriod.YEARLY,
        purchased_at=now,
        expires_at=now + relativedelta(years=1),
    )
