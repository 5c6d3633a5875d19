from typing import Any

from django.urls import path

from flipcrate.sync.consumers import ChangesConsumer

changes_application: Any = ChangesConsumer.as_asgi()
websocket_urlpatterns: list[Any] = [path("sync/changes", changes_application)]
