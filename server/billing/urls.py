from django.urls import path

from billing.views import NotificationView, TransactionView

urlpatterns = [
    path("billing/transactions", TransactionView.as_view()),
    path("billing/app-store-notifications", NotificationView.as_view()),
]
