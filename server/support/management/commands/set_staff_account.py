from argparse import ArgumentParser
from getpass import getpass
from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.core.management import BaseCommand, CommandError
from django.core.validators import validate_email

from accounts.models import User


class Command(BaseCommand):
    help = "Creates a staff account for /admin/, or replaces its password, or deactivates it."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("email", type=str.lower)
        parser.add_argument("--deactivate", action="store_true")

    def handle(self, *args: Any, email: str, deactivate: bool, **options: Any) -> None:
        if deactivate:
            if not User.objects.filter(apple_sub=email, is_staff=True).update(is_active=False):
                raise CommandError(f"no staff account has the email {email!r}")
            self.stdout.write(f"{email} is deactivated.")
            return

        try:
            # An Apple subject has no "@", so a valid email never names a learner's account.
            validate_email(email)
            password = getpass()
            validate_password(password)
        except ValidationError as error:
            raise CommandError(" ".join(error.messages)) from None
        user, _ = User.objects.update_or_create(
            apple_sub=email, defaults={"email": email, "is_staff": True, "is_active": True}
        )
        user.set_password(password)
        user.save(update_fields=["password"])
        self.stdout.write(f"{email} can log in at /admin/.")
