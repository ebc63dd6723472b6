"""Keeps a turn's lease alive while its process works on the turn."""

import logging
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.db import DatabaseError
from django.utils import timezone

from config.database import release_connection
from talks.models import TurnLease

LEASE_DURATION = timedelta(seconds=15)
RENEWAL_INTERVAL_SECONDS = 5.0

logger = logging.getLogger(__name__)


@contextmanager
def keep_lease_alive(lease: TurnLease) -> Iterator[None]:
    finished = threading.Event()

    def renew_until_finished() -> None:
        while not finished.wait(RENEWAL_INTERVAL_SECONDS):
            _renew_lease(lease)

    threading.Thread(target=renew_until_finished, name="lease-renewal", daemon=True).start()
    try:
        yield
    finally:
        finished.set()


def _renew_lease(lease: TurnLease) -> None:
    try:
        TurnLease.objects.filter(id=lease.id).update(expires_at=timezone.now() + LEASE_DURATION)
    except DatabaseError:
        logger.warning("renewing the lease of talk %s failed", lease.talk_id)
    finally:
        release_connection()
