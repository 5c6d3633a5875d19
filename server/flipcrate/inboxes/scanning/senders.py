"""A sender is learned once its mail has produced an order for the team."""

from collections.abc import Collection
from uuid import UUID

from flipcrate.inboxes.models import ORDER_EMAIL_FILTER, Inbox, ScanState, SourceEmail
from flipcrate.parsing.candidates import is_candidate
from flipcrate.parsing.results import ParsedHeaders

# Bounds the length of a provider's search query.
SENDERS_PER_BACKFILL = 20


def get_learned_senders(team_id: UUID) -> set[str]:
    """Return the team's learned senders, without those that the parser lists anyway."""
    order_emails = SourceEmail.objects.filter(ORDER_EMAIL_FILTER, team_id=team_id)
    senders = order_emails.exclude(sender="").values_list("sender", flat=True).distinct()
    return {sender for sender in senders if not is_candidate(ParsedHeaders(sender=sender))}


def add_sender_backfills(*, inbox: Inbox, learned_senders: Collection[str]) -> None:
    """Queue the earlier mail of those `learned_senders` that are new to `inbox`."""
    known_senders = inbox.scan_state.learned_senders
    new_senders = sorted(set(learned_senders) - set(known_senders))
    if not new_senders:
        return
    for index in range(0, len(new_senders), SENDERS_PER_BACKFILL):
        senders = new_senders[index : index + SENDERS_PER_BACKFILL]
        inbox.backfills.create(since=inbox.scanned_since, senders=senders)
    ScanState.objects.filter(inbox=inbox).update(learned_senders=known_senders + new_senders)
