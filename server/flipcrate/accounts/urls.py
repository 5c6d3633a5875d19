from django.urls import path

from flipcrate.accounts import views

urlpatterns = [
    path("auth/code", views.SendCodeView.as_view()),
    path("auth/verify", views.VerifyCodeView.as_view()),
    path("auth/refresh", views.RefreshTokensView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.CurrentUserView.as_view()),
    path("me/team", views.OwnTeamView.as_view()),
    path("me/memberships/<uuid:member_id>", views.MembershipView.as_view()),
    path("me/memberships/<uuid:member_id>/accept", views.AcceptInvitationView.as_view()),
]
