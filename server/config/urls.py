from django.urls import URLPattern, URLResolver, path

from config.health import HealthView, ReadinessView

urlpatterns: list[URLPattern | URLResolver] = [
    path("health", HealthView.as_view()),
    path("ready", ReadinessView.as_view()),
]

handler400 = "config.errors.handle_bad_request"
handler404 = "config.errors.handle_not_found"
handler500 = "config.errors.handle_server_error"
