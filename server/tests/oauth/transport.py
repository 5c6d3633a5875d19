"""The fake Google and Microsoft transport, with scripted answers and a record of requests."""

from urllib.parse import unquote

import pytest

from dev.oauth.adapter import FakeProviderAdapter


class Transport:
    def __init__(self):
        self.requests = []
        self.outcomes = []

    def answer_next(self, url_part, *outcomes):
        """Answer the next requests that match `url_part` with responses or exceptions."""
        self.outcomes += [(url_part, outcome) for outcome in outcomes]

    def list_requests(self, url_part):
        return [request for request in self.requests if url_part in unquote(request.url)]

    def take_outcome(self, request):
        self.requests.append(request)
        for index, (url_part, _) in enumerate(self.outcomes):
            if url_part in unquote(request.url):
                return self.outcomes.pop(index)[1]
        return None


class ScriptedAdapter(FakeProviderAdapter):
    transport = None

    def get_response(self, request):
        outcome = self.transport.take_outcome(request)
        if isinstance(outcome, Exception):
            raise outcome
        return outcome or super().get_response(request)


@pytest.fixture
def transport(settings, monkeypatch):
    settings.OAUTH_HTTP_ADAPTER = f"{__name__}.ScriptedAdapter"
    monkeypatch.setattr(ScriptedAdapter, "transport", Transport())
    return ScriptedAdapter.transport


@pytest.fixture
def sleep_durations(monkeypatch):
    durations = []
    monkeypatch.setattr("time.sleep", durations.append)
    return durations
