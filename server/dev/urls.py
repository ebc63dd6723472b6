from django.urls import path

from config import urls as production
from config.urls import handler400, handler404, handler500
from dev import views
from dev.apple import views as apple_views
from dev.store.views import SignatureView
from dev.tutor.views import SampleClipView

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    *production.urlpatterns,
    path("dev/apple/auth/authorize", apple_views.show_test_logins),
    path("dev/apple/auth/keys", apple_views.get_key_set),
    path("dev/apple/auth/revoke", apple_views.revoke_token),
    path("dev/apple/auth/token", apple_views.exchange_code),
    path("dev/sample-clip", SampleClipView.as_view()),
    path("dev/store/signatures", SignatureView.as_view()),
    path("dev/users", views.DevUserView.as_view()),
    path("dev/users/<uuid:user_id>/allowance", views.DevAllowanceView.as_view()),
    path("dev/users/<uuid:user_id>/tutor", views.TutorOverridesView.as_view()),
]
