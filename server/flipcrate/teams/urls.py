from django.urls import path

from flipcrate.teams import views

urlpatterns = [
    path("plan/verify", views.VerifyReceiptView.as_view()),
    path("team", views.CurrentTeamView.as_view()),
    path("team/members", views.MembersView.as_view()),
    path("team/members/<uuid:member_id>", views.MemberView.as_view()),
]
