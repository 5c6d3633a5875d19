from django.urls import path, re_path

from flipcrate.oauth import views

urlpatterns = [
    path("oauth/sign-in/start", views.StartSignInView.as_view()),
    path("oauth/sign-in/complete", views.CompleteSignInView.as_view()),
    path("oauth/sign-in/verify", views.VerifyIdentityView.as_view()),
    path("oauth/inbox/start", views.StartInboxFlowView.as_view()),
    path("oauth/inbox/complete", views.CompleteInboxFlowView.as_view()),
    re_path(
        r"^oauth/(?P<provider>google|microsoft)/callback$",
        views.handle_callback,
        name="oauth-callback",
    ),
]
