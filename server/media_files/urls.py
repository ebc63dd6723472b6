from django.urls import path

from media_files.recording_views import RECORDING_ROUTE, RecordingView

urlpatterns = [
    path("recordings/<str:token>", RecordingView.as_view(), name=RECORDING_ROUTE),
]
