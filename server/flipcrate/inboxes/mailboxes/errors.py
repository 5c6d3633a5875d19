"""Mailbox failures. A MailboxError's message is worded for the user and becomes `last_error`."""


class MailboxError(Exception):
    """`code` names the cause; `field` is the input of the IMAP form that it concerns."""

    def __init__(self, message: str, *, code: str, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.field = field


class CredentialRefusedError(MailboxError):
    """The provider refused the password or token. The inbox becomes `revoked`."""

    def __init__(self, message: str) -> None:
        super().__init__(message, code="credential_refused", field="password")


class MailboxUnavailableError(MailboxError):
    """The provider is unreachable, slow or busy. The inbox becomes `error` and is retried."""

    def __init__(
        self, message: str, *, code: str = "mailbox_unavailable", field: str | None = None
    ) -> None:
        super().__init__(message, code=code, field=field)


class CursorExpiredError(Exception):
    """The provider no longer accepts a cursor. The scan reads the gap as past mail."""
