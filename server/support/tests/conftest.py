import pytest
from django.core.management import call_command
from django.test import Client

from accounts.models import User

STAFF_EMAIL = "support@example.com"
STAFF_PASSWORD = "a long staff passphrase"


@pytest.fixture
def set_staff_account(db, monkeypatch, settings):
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

    def run_command(*arguments, password=STAFF_PASSWORD):
        command = "support.management.commands.set_staff_account"
        monkeypatch.setattr(f"{command}.getpass", lambda: password)
        call_command("set_staff_account", *arguments)

    return run_command


@pytest.fixture
def staff_user(set_staff_account):
    set_staff_account(STAFF_EMAIL)
    return User.objects.get(apple_sub=STAFF_EMAIL)


@pytest.fixture
def staff_client(staff_user):
    client = Client()
    client.force_login(staff_user)
    return client
