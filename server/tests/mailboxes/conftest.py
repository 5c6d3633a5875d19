from contextlib import closing

import pytest


@pytest.fixture
def mailbox(host):
    with closing(host.open_mailbox()) as open_mailbox:
        yield open_mailbox
