from datetime import timedelta

import pytest
from django.utils import timezone

from billing.allowance import get_allowance
from billing.models import Entitlement
from dev.logins import create_test_user

pytestmark = pytest.mark.django_db


def test_yearly_plan_resets_monthly_without_rollover(clock):
    user = create_test_user(tier="plus", remaining_seconds=1000)
    assert get_allowance(user=user, now=timezone.now()).remaining_seconds == 1000

    next_month = get_allowance(user=user, now=timezone.now() + timedelta(days=28))

    assert next_month.remaining_seconds == 3600


def test_expired_entitlement_is_the_free_tier(clock):
    user = create_test_user(tier="ultimate")

    allowance = get_allowance(user=user, now=timezone.now() + timedelta(days=365))

    assert (allowance.tier, allowance.remaining_seconds) == ("free", 0)


@pytest.mark.parametrize(
    ("old_tier", "new_tier", "expected_seconds"),
    [("plus", "ultimate", 5500), ("ultimate", "plus", 0)],
)
def test_tier_change_keeps_the_period_usage(clock, old_tier, new_tier, expected_seconds):
    user = create_test_user(tier=old_tier, remaining_seconds=100)

    Entitlement.objects.update(tier=new_tier)

    assert get_allowance(user=user, now=timezone.now()).remaining_seconds == expected_seconds
