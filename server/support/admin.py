"""The support site. Rows are read-only: staff change data only through the logged actions."""

from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone

from accounts.models import User
from accounts.sessions import revoke_all_sessions
from billing.allowance import get_allowance
from billing.models import Entitlement
from support.login import StaffLoginForm
from support.models import ReportedReply


class SupportSite(admin.AdminSite):
    site_header = site_title = "Kailiao support"
    index_title = "Overview"
    site_url = None
    login_form = StaffLoginForm


site = SupportSite()


class ReadOnlyAdmin(admin.ModelAdmin):
    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def lookup_allowed(self, lookup: str, value: Any, request: HttpRequest | None = None) -> bool:
        """Allows only `list_filter`. Django's default would let a URL probe any hidden column."""
        return lookup.partition("__")[0] in self.list_filter


@admin.register(User, site=site)
class UserAdmin(ReadOnlyAdmin):
    list_display = ["id", "email", "is_active", "created_at"]
    list_filter = ["is_active", "interface_language"]
    search_fields = ["=id", "email"]
    search_help_text = "User ID or email address"
    ordering = ["-created_at"]
    actions = ["revoke_sessions", "restore_trial"]
    fields = [
        "id",
        "email",
        "is_active",
        "created_at",
        "interface_language",
        "meaning_language",
        "spoken_level",
        "trial_used",
        "describe_allowance",
        "count_sessions",
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        return super().get_queryset(request).filter(is_staff=False)

    @admin.display(description="Plan")
    def describe_allowance(self, user: User) -> str:
        allowance = get_allowance(user=user, now=timezone.now())
        if allowance.resets_at is None:
            return allowance.tier.label
        return (
            f"{allowance.tier.label}: {allowance.remaining_seconds} of {allowance.monthly_seconds}"
            f" seconds left until {allowance.resets_at:%Y-%m-%d %H:%M} UTC"
        )

    @admin.display(description="Signed-in devices")
    def count_sessions(self, user: User) -> int:
        return user.sessions.count()

    @admin.action(description="Sign out on all devices")
    def revoke_sessions(self, request: HttpRequest, users: QuerySet[User]) -> None:
        for user in users:
            revoke_all_sessions(user=user)
            self.log_change(request, user, "Signed out on all devices.")
        self.message_user(request, "The selected users are signed out.")

    @admin.action(description="Give the trial talk back")
    def restore_trial(self, request: HttpRequest, users: QuerySet[User]) -> None:
        for user in users:
            user.trial_used = False
            user.save(update_fields=["trial_used"])
            self.log_change(request, user, "Gave the trial talk back.")
        self.message_user(request, "The selected users have their trial talk back.")


@admin.register(Entitlement, site=site)
class EntitlementAdmin(ReadOnlyAdmin):
    """Has no action, because only a verified store transaction grants a tier."""

    list_display = ["id", "user", "tier", "billing_period", "purchased_at", "expires_at"]
    list_filter = ["tier", "billing_period"]
    search_fields = ["=user__id", "user__email", "=subscription__original_transaction_id"]
    search_help_text = "User ID, email address or original transaction ID"
    ordering = ["-expires_at"]
    fields = ["user", "tier", "billing_period", "purchased_at", "expires_at", "subscription"]


@admin.register(ReportedReply, site=site)
class ReportedReplyAdmin(ReadOnlyAdmin):
    """Shows what the report dialog promises and no more: the reply and the answer before it."""

    list_display = ["reported_at", "report_reason", "reply_text"]
    list_filter = ["report_reason"]
    ordering = ["-reported_at"]
    actions = ["close_reports"]
    fields = [
        "reported_at",
        "report_reason",
        "transcript",
        "corrected_text",
        "explanation",
        "reply_text",
        "reply_english_text",
        "reply_translation",
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet[ReportedReply]:
        return (
            super()
            .get_queryset(request)
            .filter(reported_at__isnull=False, talk__deleted_at=None, talk__user__is_active=True)
        )

    @admin.action(description="Close the reports")
    def close_reports(self, request: HttpRequest, replies: QuerySet[ReportedReply]) -> None:
        for reply in replies:
            self.log_change(request, reply, "Closed the report.")
        # report_reason stays, so the app still shows the reply as reported.
        replies.update(reported_at=None)
        self.message_user(request, "The selected reports are closed, and their text is hidden.")
