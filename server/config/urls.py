from django.urls import include, path

urlpatterns = [
    path("", include("flipcrate.api.urls")),
    path("", include("flipcrate.accounts.urls")),
    path("", include("flipcrate.inboxes.urls")),
    path("", include("flipcrate.labels.urls")),
    path("", include("flipcrate.oauth.urls")),
    path("", include("flipcrate.sync.urls")),
    path("", include("flipcrate.teams.urls")),
]

handler404 = "flipcrate.api.errors.handle_not_found"
