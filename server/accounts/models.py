import uuid
from typing import ClassVar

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
    created_at = models.DateTimeField(default=timezone.now)

    objects: ClassVar[BaseUserManager["User"]] = BaseUserManager()

    USERNAME_FIELD = "apple_sub"

    def __str__(self) -> str:
        return str(self.id)
