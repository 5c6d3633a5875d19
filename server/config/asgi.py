import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

# These modules need Django to be set up first.
from flipcrate.api.body_limit import limit_body_size  # noqa: E402
from flipcrate.sync.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {"http": limit_body_size(http_application), "websocket": URLRouter(websocket_urlpatterns)}
)
