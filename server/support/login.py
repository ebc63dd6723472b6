"""Staff login: an email address and a password, throttled by client address and by account."""

from typing import Any

from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from django.http import HttpRequest
from rest_framework.throttling import SimpleRateThrottle

from accounts.sign_in import hash_secret


class StaffLoginThrottle(SimpleRateThrottle):
    """Counts the login attempts of one `identifier`. A Redis outage refuses the login."""

    rate = "10/hour"

    def __init__(self, identifier: str) -> None:
        super().__init__()
        self.identifier = identifier

    def get_cache_key(self, request: Any, view: Any) -> str:
        return f"staff-login:{hash_secret(self.identifier)}"


def record_login_attempt(request: HttpRequest, email: str) -> bool:
    """Returns False if the client address or `email` has no attempts left."""
    identifiers = [f"address:{request.META['REMOTE_ADDR']}", f"email:{email}"]
    # DRF passes both arguments only to get_cache_key, which ignores them.
    unused: Any = None
    return all(StaffLoginThrottle(each).allow_request(unused, unused) for each in identifiers)


class StaffLoginForm(AdminAuthenticationForm):
    error_messages = {
        **AdminAuthenticationForm.error_messages,
        "invalid_login": "Enter the email address and password of a staff account.",
    }

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["username"].label = "Email address"

    def clean_username(self) -> str:
        return self.cleaned_data["username"].lower()

    def clean(self) -> dict[str, Any]:
        assert self.request is not None
        if not record_login_attempt(self.request, self.cleaned_data.get("username", "")):
            raise ValidationError("Too many attempts. Try again in an hour.", code="throttled")
        return super().clean()
