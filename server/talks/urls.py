from django.urls import path

from talks.phrase_audio import PHRASE_AUDIO_ROUTE
from talks.views import talks, turns

urlpatterns = [
    path("talks", talks.TalkListView.as_view()),
    path("talks/<uuid:id>", talks.TalkView.as_view()),
    path("talks/<uuid:id>/heartbeat", talks.HeartbeatView.as_view()),
    path("talks/<uuid:id>/end", talks.TalkEndView.as_view()),
    path("talks/<uuid:id>/socket-ticket", turns.SocketTicketView.as_view()),
    path("talks/<uuid:id>/turns", turns.TurnListView.as_view()),
    path("talks/<uuid:id>/turns/<uuid:turnId>/report", turns.ReplyReportView.as_view()),
    path("phrase-audio/<str:token>", turns.PhraseAudioView.as_view(), name=PHRASE_AUDIO_ROUTE),
    path("spoken-words", talks.SpokenWordsView.as_view()),
]
