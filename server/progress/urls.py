from django.urls import path

from progress.views.attempts import TestAttemptsView
from progress.views.cards import CardsView, LogsView
from progress.views.lessons import LessonCompletionsView
from progress.views.sync import ResetView, SyncStateView

urlpatterns = [
    path("sync/state", SyncStateView.as_view()),
    path("sync/reset", ResetView.as_view()),
    path("sync/cards", CardsView.as_view()),
    path("sync/logs", LogsView.as_view()),
    path("sync/lessons", LessonCompletionsView.as_view()),
    path("sync/test-attempts", TestAttemptsView.as_view()),
]
