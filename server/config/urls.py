from django.urls import URLPattern, URLResolver, include, path

from config.health import HealthView, ReadinessView
from support.admin import site as support_site

urlpatterns: list[URLPattern | URLResolver] = [
    path("health", HealthView.as_view()),
    path("ready", ReadinessView.as_view()),
    path("admin/", support_site.urls),
    path("", include("account_deletion.urls")),
    path("", include("accounts.urls")),
    path("", include("billing.urls")),
    path("", include("media_files.urls")),
    path("", include("profiles.urls")),
    path("", include("progress.urls")),
    path("", include("pronunciation.urls")),
    path("", include("talks.urls")),
]

handler400 = "config.errors.handle_bad_request"
handler404 = "config.errors.handle_not_found"
handler500 = "config.errors.handle_server_error"
