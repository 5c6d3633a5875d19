from unittest.mock import Mock

import pytest

from flipcrate.accounts.sessions import Tokens
from flipcrate.inboxes.mailboxes.base import MailboxAccount
from flipcrate.inboxes.scanning import runs
from flipcrate.oauth.flows import StartedFlow
from flipcrate.oauth.providers.base import Authorization, MailGrant
from flipcrate.oauth.sign_in import PendingIdentity
from tests.mail import link_account, scan_inbox

SECRET = "abcd-efgh-ijkl"


@pytest.mark.parametrize(
    "instance",
    [
        Authorization(url="", context={"code_verifier": SECRET}),
        MailboxAccount(address="", secret=SECRET),
        MailGrant(provider="gmail", address="", serialized_tokens=SECRET),
        PendingIdentity(identity_token=SECRET, email=""),
        StartedFlow(authorization_url="", flow_secret=SECRET),
        Tokens(access_token=SECRET, refresh_token=SECRET),
    ],
)
def test_repr_holds_no_secret(instance):
    assert SECRET not in repr(instance)


def test_failed_scan_logs_its_error_type_without_the_text(team, monkeypatch, caplog):
    monkeypatch.setattr(runs, "read_mailbox", Mock(side_effect=ValueError(SECRET)))

    scan_inbox(link_account(team))

    assert "ValueError" in caplog.text
    assert SECRET not in caplog.text
