from django.urls import path

from pronunciation.views import ToneAssessmentView

urlpatterns = [path("tone-assessments", ToneAssessmentView.as_view())]
