from django.urls import path

from flipcrate.inboxes import views

urlpatterns = [
    path("inboxes", views.InboxesView.as_view()),
    path("inboxes/scan", views.ScanAllInboxesView.as_view()),
    path("inboxes/<uuid:inbox_id>", views.InboxView.as_view()),
    path("inboxes/<uuid:inbox_id>/scan", views.ScanInboxView.as_view()),
    path("inboxes/<uuid:inbox_id>/pause", views.PauseInboxView.as_view()),
    path("inboxes/<uuid:inbox_id>/resume", views.ResumeInboxView.as_view()),
]
