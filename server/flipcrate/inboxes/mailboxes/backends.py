from contextlib import closing
from functools import partial

from django.conf import settings
from django.utils.module_loading import import_string

from flipcrate.inboxes.credentials import decrypt_secret, update_secret
from flipcrate.inboxes.mailboxes.base import Mailbox, MailboxAccount
from flipcrate.inboxes.models import Inbox, Provider


def open_account_mailbox(*, provider: str, account: MailboxAccount) -> closing[Mailbox]:
    """Connect through MAILBOX_BACKENDS. An account with an `imap_host` always uses IMAP."""
    backend_name = Provider.IMAP if account.imap_host else provider
    return closing(import_string(settings.MAILBOX_BACKENDS[backend_name])(account))


def open_mailbox(inbox: Inbox, *, failure_count: int = 0) -> closing[Mailbox]:
    account = MailboxAccount(
        address=inbox.address,
        secret=decrypt_secret(inbox.credential_ref.ciphertext),
        save_secret=partial(update_secret, inbox.credential_ref_id),
        imap_host=inbox.imap_host,
        imap_port=inbox.imap_port,
        failure_count=failure_count,
    )
    return open_account_mailbox(provider=inbox.provider, account=account)
