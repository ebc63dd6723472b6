from django.urls import path

from profiles.views import ProfileView

urlpatterns = [path("me", ProfileView.as_view())]
