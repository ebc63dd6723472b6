"""The endpoints of the fake Apple, under the same paths as appleid.apple.com."""

import secrets

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_GET, require_POST

from accounts.sign_in import APPLE_CANCELLATION_ERROR
from dev.apple import tokens
from dev.logins import list_test_logins


@never_cache
@require_GET
def show_test_logins(request: HttpRequest) -> HttpResponse:
    """Each button posts to the server's callback what Apple would post."""
    nonce = request.GET.get("nonce", "")
    buttons = [
        {
            "login": login,
            "code": tokens.issue_authorization_code(),
            "id_token": tokens.issue_identity_token(
                sub=login.subject, email=login.email, nonce=nonce
            ),
        }
        for login in list_test_logins()
    ]
    context = {
        "buttons": buttons,
        "state": request.GET.get("state", ""),
        "cancellation_error": APPLE_CANCELLATION_ERROR,
    }
    return render(request, "dev/test_logins.html", context)


@require_GET
def get_key_set(request: HttpRequest) -> HttpResponse:
    return JsonResponse(tokens.build_key_set())


@csrf_exempt
@require_POST
def exchange_code(request: HttpRequest) -> HttpResponse:
    if not tokens.is_valid_client_secret(request.POST.get("client_secret", "")):
        return JsonResponse({"error": "invalid_client"}, status=400)
    if not tokens.redeem_authorization_code(request.POST.get("code", "")):
        return JsonResponse({"error": "invalid_grant"}, status=400)
    return JsonResponse({"token_type": "Bearer", "refresh_token": secrets.token_urlsafe()})


@csrf_exempt
@require_POST
def revoke_token(request: HttpRequest) -> HttpResponse:
    if not tokens.is_valid_client_secret(request.POST.get("client_secret", "")):
        return JsonResponse({"error": "invalid_client"}, status=400)
    tokens.record_revocation(request.POST.get("token", ""))
    return HttpResponse()
