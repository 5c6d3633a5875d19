from django.urls import include, path

from config.urls import handler404
from dev.demo.views import create_demo_team
from dev.logins import LoginView
from dev.outbox import list_sent_emails
from dev.tracking import publish_posted_update

__all__ = ["handler404", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
    path("dev/demo-team", create_demo_team),
    path("dev/login", LoginView.as_view()),
    path("dev/mailboxes/", include("dev.mail.urls")),
    path("dev/oauth/", include("dev.oauth.urls")),
    path("dev/sent-emails", list_sent_emails),
    path("dev/tracking/<str:number>", publish_posted_update),
]
