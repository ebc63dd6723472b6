from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.models import Session, SignInAttempt


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInAttempt.objects.filter(expires_at__lt=now).delete()
    Session.objects.filter(refreshed_at__lt=now - RefreshToken.lifetime).delete()
