from dev.mail.mailbox import FAKE_IMAP_HOST
from dev.oauth.consent import create_mail_grant
from flipcrate.inboxes.linking import link_inbox
from flipcrate.inboxes.models import Provider
from flipcrate.inboxes.scanning.runs import scan_until_done
from flipcrate.inboxes.serializers import IMAP_TLS_PORT
from flipcrate.oauth.models import OAuthProvider
from flipcrate.teams.models import Team

OAUTH_ACCOUNTS = {
    "jordan@example.com": OAuthProvider.GOOGLE,
    "drops@example.com": OAuthProvider.MICROSOFT,
}
IMAP_ADDRESS = "cards@example.com"


def seed_inboxes(*, team: Team) -> None:
    """Link the demo mailboxes and scan the mail that they hold."""
    for address, oauth_provider in OAUTH_ACCOUNTS.items():
        grant = create_mail_grant(provider=oauth_provider, address=address)
        link_inbox(
            team=team, provider=grant.provider, address=address, secret=grant.serialized_tokens
        )
    link_inbox(
        team=team,
        provider=Provider.IMAP,
        address=IMAP_ADDRESS,
        secret="app-password",
        imap_host=FAKE_IMAP_HOST,
        imap_port=IMAP_TLS_PORT,
    )
    for inbox in team.inboxes.all():
        scan_until_done(inbox.id)
