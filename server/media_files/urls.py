from django.urls import path

from media_files.content_views import ContentAudioView, StrokesView
from media_files.recording_views import RECORDING_ROUTE, RecordingView

urlpatterns = [
    path("media/audio/<str:key>", ContentAudioView.as_view()),
    path("media/strokes/<str:key>", StrokesView.as_view()),
    path("recordings/<str:token>", RecordingView.as_view(), name=RECORDING_ROUTE),
]
