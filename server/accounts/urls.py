from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/apple/start", views.SignInStartView.as_view()),
    path("auth/apple/callback", views.AppleCallbackView.as_view(), name="apple-callback"),
    path("auth/apple", views.SignInView.as_view()),
    path("auth/refresh", views.SessionRefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
]
