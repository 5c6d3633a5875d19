import socket

import pytest
import requests

from flipcrate.oauth import transport


def test_production_adapter_times_out_on_a_silent_server(settings, monkeypatch):
    settings.OAUTH_HTTP_ADAPTER = "flipcrate.oauth.transport.TimeoutAdapter"
    monkeypatch.setattr(transport, "TIMEOUT_SECONDS", 0.05)
    session = transport.mount_adapter(requests.Session())
    session.trust_env = False

    with socket.create_server(("127.0.0.1", 0)) as server, pytest.raises(requests.Timeout):
        session.get(f"https://127.0.0.1:{server.getsockname()[1]}")
