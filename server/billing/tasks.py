from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from billing.models import StoreNotification

# Apple stops repeating a notification after about a week.
NOTIFICATION_RETENTION = timedelta(days=30)


@shared_task
def delete_old_notifications() -> None:
    cutoff = timezone.now() - NOTIFICATION_RETENTION
    StoreNotification.objects.filter(received_at__lt=cutoff).delete()
