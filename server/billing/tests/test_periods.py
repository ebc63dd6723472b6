from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from billing.periods import calculate_allowance_period


def parse_utc_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


@pytest.mark.parametrize(
    ("now", "expected_start", "expected_end"),
    [
        ("2027-01-31T09:59", "2027-01-31T10:00", "2027-02-28T10:00"),
        ("2027-02-28T09:59", "2027-01-31T10:00", "2027-02-28T10:00"),
        ("2027-02-28T10:00", "2027-02-28T10:00", "2027-03-31T10:00"),
        ("2027-03-30T10:00", "2027-02-28T10:00", "2027-03-31T10:00"),
        ("2028-02-29T10:00", "2028-02-29T10:00", "2028-03-31T10:00"),
    ],
)
def test_period_is_counted_from_the_purchase_and_clamped(now, expected_start, expected_end):
    period = calculate_allowance_period(
        purchased_at=parse_utc_time("2027-01-31T10:00"), now=parse_utc_time(now)
    )

    assert (period.start, period.end) == (
        parse_utc_time(expected_start),
        parse_utc_time(expected_end),
    )


@given(
    st.timedeltas(timedelta(), timedelta(days=2000)).map(
        lambda offset: parse_utc_time("2027-01-01") + offset
    ),
    st.timedeltas(timedelta(), timedelta(days=2000)),
)
def test_periods_contain_now_and_leave_no_gap(purchased_at, elapsed):
    now = purchased_at + elapsed

    period = calculate_allowance_period(purchased_at=purchased_at, now=now)

    assert period.start <= now < period.end
    assert calculate_allowance_period(purchased_at=purchased_at, now=period.end).start == period.end
