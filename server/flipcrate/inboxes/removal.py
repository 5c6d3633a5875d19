"""Purges a removed inbox in short transactions, since a large one takes minutes."""

from uuid import UUID

from django.db.models import QuerySet

from flipcrate.inboxes.models import Inbox, SourceEmail
from flipcrate.orders.services import delete_source_emails
from flipcrate.sync.transactions import lock_team

BATCH_SIZE = 300


def purge_next_batch(*, team_id: UUID, inbox_id: UUID) -> bool:
    """Delete or detach one batch of rows. Return False once the inbox itself is deleted."""
    with lock_team(team_id):
        inbox = Inbox.objects.filter(id=inbox_id).first()
        if inbox is None:
            return False
        emails, orders = inbox.source_emails.all(), inbox.orders.all()
        if inbox.deletes_orders:
            delete_source_emails(team=inbox.team, emails=select_email_batch(emails))
        else:
            emails.filter(id__in=list_batch_ids(emails)).update(inbox=None)
        if emails.exists():
            return True
        orders.filter(id__in=list_batch_ids(orders)).update(inbox=None)
        if orders.exists():
            return True
        credential = inbox.credential_ref
        inbox.delete()
        credential.delete()
        return False


def list_batch_ids(rows: QuerySet) -> list[UUID]:
    return list(rows.values_list("id", flat=True)[:BATCH_SIZE])


def select_email_batch(emails: QuerySet[SourceEmail]) -> QuerySet[SourceEmail]:
    """Return a batch of `emails`, extended by all that share an order or package with it.

    Rebuilding an order from half of its emails would change the lots that outlive it.
    """
    batch_ids: set[UUID] = set()
    new_ids = set(list_batch_ids(emails))
    while new_ids:
        batch_ids |= new_ids
        email_ids = emails.values_list("id", flat=True)
        new_ids = {
            *email_ids.filter(order_links__order__email_links__source_email__in=new_ids),
            *email_ids.filter(tracking_events__package__events__source_email__in=new_ids),
        } - batch_ids
    return emails.filter(id__in=batch_ids)
