import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.utils import timezone


class Language(models.TextChoices):
    ENGLISH = "en"
    SPANISH = "es"
    VIETNAMESE = "vi"
    THAI = "th"
    INDONESIAN = "id"


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    apple_sub = models.CharField(max_length=255, unique=True)
    email = models.EmailField(blank=True)
    encrypted_apple_refresh_token = models.TextField(blank=True)
    interface_language = models.CharField(
        max_length=2, choices=Language.choices, default=Language.ENGLISH
    )
    meaning_language = models.CharField(
        max_length=2, choices=Language.choices, default=Language.ENGLISH
    )
    spoken_level = models.DecimalField(max_digits=3, decimal_places=2, null=True, blank=True)
    trial_used = models.BooleanField(default=False)
    is_active = models.BooleanField(default=True)
    # A support account. Its `apple_sub` holds its email address, and only it has a password.
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    objects = BaseUserManager()

    USERNAME_FIELD = "apple_sub"

    def __str__(self) -> str:
        return str(self.id)

    def has_perm(self, perm: str, obj: object = None) -> bool:
        """Staff have one role; support.admin defines what it allows."""
        return self.is_staff

    def has_module_perms(self, app_label: str) -> bool:
        return self.is_staff


class Session(models.Model):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    generation = models.PositiveIntegerField(default=0)
    refreshed_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class SignInAttempt(models.Model):
    """One pass through Sign in with Apple, from the app's request to its redemption."""

    state = models.CharField(max_length=64, unique=True)
    nonce = models.CharField(max_length=64)
    code_challenge = models.CharField(max_length=43)
    redirect_uri = models.CharField(max_length=255)
    is_state_used = models.BooleanField(default=False)
    code_hash = models.CharField(max_length=43, blank=True, db_index=True)
    user = models.ForeignKey(User, on_delete=models.CASCADE, null=True, blank=True)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"sign-in attempt {self.pk}"
