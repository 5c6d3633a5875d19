from django.urls import path

from flipcrate.sync.views import SyncView

urlpatterns = [path("sync", SyncView.as_view())]
