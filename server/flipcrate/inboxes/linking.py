"""Links a mailbox to a team, or reconnects one that is linked already."""

from collections.abc import Mapping
from dataclasses import replace

from flipcrate.api.errors import RequestError
from flipcrate.inboxes.attempts import limit_failed_attempts
from flipcrate.inboxes.credentials import create_credential
from flipcrate.inboxes.limits import check_plan_covers
from flipcrate.inboxes.mailboxes.backends import open_account_mailbox
from flipcrate.inboxes.mailboxes.base import MailboxAccount
from flipcrate.inboxes.mailboxes.errors import CredentialRefusedError, MailboxError
from flipcrate.inboxes.models import Inbox, Provider, ScanState
from flipcrate.inboxes.scanning.leases import release_lease
from flipcrate.inboxes.scanning.senders import get_learned_senders
from flipcrate.inboxes.scheduling import start_scanning
from flipcrate.inboxes.selectors import filter_linked_inboxes
from flipcrate.parsing.results import PARSER_VERSION
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Team


def link_imap_inbox(
    *,
    team: Team,
    client_address: str,
    provider: str,
    address: str,
    password: str,
    imap_host: str,
    imap_port: int,
) -> Inbox:
    """Test the connection, then link the inbox."""
    check_plan_covers(team=team, inbox=find_inbox(team=team, address=address, imap_host=imap_host))
    account = MailboxAccount(
        address=address, secret=password, imap_host=imap_host, imap_port=imap_port
    )
    try:
        with limit_failed_attempts(team=team, client_address=client_address):
            accepted_password = find_accepted_password(account)
    except MailboxError as error:
        raise RequestError(str(error), code=error.code, field=error.field) from error
    return link_inbox(
        team=team,
        provider=provider,
        address=address,
        secret=accepted_password,
        imap_host=imap_host,
        imap_port=imap_port,
    )


def find_accepted_password(account: MailboxAccount) -> str:
    """Providers print app passwords in spaced groups, but a passphrase's spaces are its own."""
    compact_password = "".join(account.secret.split())
    try:
        check_connection(replace(account, secret=compact_password))
    except CredentialRefusedError:
        if compact_password == account.secret:
            raise
        check_connection(account)
        return account.secret
    return compact_password


def check_connection(account: MailboxAccount) -> None:
    with open_account_mailbox(provider=Provider.IMAP, account=account):
        pass


def link_inbox(
    *,
    team: Team,
    provider: str,
    address: str,
    secret: str,
    imap_host: str = "",
    imap_port: int | None = None,
) -> Inbox:
    """Store `secret` and queue a scan. A linked `address` keeps its inbox and orders."""
    with lock_team(team.id):
        inbox = find_inbox(team=team, address=address, imap_host=imap_host)
        check_plan_covers(team=team, inbox=inbox)
        connection_fields = {
            "provider": provider,
            "imap_host": imap_host,
            "imap_port": imap_port,
            "credential_ref": create_credential(team=team, secret=secret),
        }
        if inbox:
            replace_connection(inbox=inbox, connection_fields=connection_fields)
        else:
            inbox = team.inboxes.create(address=address, **connection_fields)
            prepare_first_scan(inbox)
        start_scanning(inbox)
    return inbox


def find_inbox(*, team: Team, address: str, imap_host: str) -> Inbox | None:
    """An email address identifies a mailbox anywhere; a plain user name only on its host."""
    inboxes = filter_linked_inboxes(team.id).filter(address__iexact=address)
    return (inboxes if "@" in address else inboxes.filter(imap_host=imap_host)).first()


def prepare_first_scan(inbox: Inbox) -> None:
    ScanState.objects.create(
        inbox=inbox,
        parser_version=PARSER_VERSION,
        learned_senders=sorted(get_learned_senders(inbox.team_id)),
    )
    inbox.backfills.create(since=inbox.scanned_since)


def replace_connection(*, inbox: Inbox, connection_fields: Mapping[str, object]) -> None:
    release_lease(inbox)
    previous_credential = inbox.credential_ref
    changed_names = inbox.update_fields(**connection_fields)
    previous_credential.delete()
    # A cursor is valid only on the server that issued it.
    if "imap_host" in changed_names or "provider" in changed_names:
        inbox.backfills.update(cursor="")
        inbox.discard_cursor()
