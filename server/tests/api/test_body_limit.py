import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application


@pytest.mark.parametrize(
    ("header", "expected_status"),
    [((b"content-length", b"5000000000"), 413), ((b"transfer-encoding", b"chunked"), 400)],
)
async def test_unbounded_body_is_refused_before_it_is_sent(header, expected_status):
    scope = {"type": "http", "method": "POST", "path": "/sync", "headers": [header]}

    response_start = await ApplicationCommunicator(application, scope).receive_output(timeout=10)

    assert response_start["status"] == expected_status
