"""One-time sign-in codes."""

import logging
import secrets
from datetime import timedelta

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from flipcrate.accounts.models import SignInCode
from flipcrate.api.errors import RateLimitError, RequestError, UnavailableError

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_ATTEMPT_COUNT = 5


def send_sign_in_code(*, email: str, client_address: str) -> None:
    # The row is inserted before counting, so that concurrent requests count each other.
    sign_in_code = SignInCode.objects.create(email=email, client_address=client_address)
    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        check_rate_limits(email=email, client_address=client_address)
        send_code_email(email=email, code=code)
    except RequestError:
        sign_in_code.delete()
        raise
    sign_in_code.code_hash = hash_code(email=email, code=code)
    sign_in_code.save()


def redeem_sign_in_code(*, email: str, code: str) -> None:
    """Consume the newest code sent to `email`, or raise RequestError."""
    with transaction.atomic():
        sent_codes = SignInCode.objects.filter(email=email).exclude(code_hash="")
        sign_in_code = sent_codes.select_for_update().order_by("id").last()
        if sign_in_code is None or not is_redeemable(sign_in_code):
            raise RequestError(
                "That code no longer works. Request a new one.", code="code_expired", field="code"
            )
        is_correct = constant_time_compare(
            sign_in_code.code_hash, hash_code(email=email, code=code)
        )
        sign_in_code.attempt_count += 1
        sign_in_code.is_used = is_correct
        sign_in_code.save()
    # Raised after the commit, so that the failed attempt stays counted.
    if not is_correct:
        raise RequestError(
            "That code isn’t right. Check the newest email.", code="code_incorrect", field="code"
        )


def is_redeemable(sign_in_code: SignInCode) -> bool:
    return (
        not sign_in_code.is_used
        and sign_in_code.attempt_count < MAX_ATTEMPT_COUNT
        and timezone.now() < sign_in_code.created_at + CODE_LIFETIME
    )


def hash_code(*, email: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def check_rate_limits(*, email: str, client_address: str) -> None:
    recent_codes = SignInCode.objects.filter(created_at__gt=timezone.now() - RATE_LIMIT_WINDOW)
    email_count = recent_codes.filter(email=email).count()
    client_count = recent_codes.filter(client_address=client_address).count()
    if (
        email_count > settings.SIGN_IN_CODES_PER_ADDRESS_PER_HOUR
        or client_count > settings.SIGN_IN_CODES_PER_IP_PER_HOUR
    ):
        raise RateLimitError("Too many codes were requested. Try again in an hour.")


def send_code_email(*, email: str, code: str) -> None:
    try:
        send_mail(
            subject=f"{code} is your Flipcrate code",
            message=(
                f"Enter {code} in Flipcrate to sign in. The code works for 10 minutes.\n\n"
                "If you did not ask for it, you can ignore this email."
            ),
            from_email=None,
            recipient_list=[email],
        )
    except OSError as error:
        logger.warning("Sending a sign-in code failed: error=%s", type(error).__name__)
        raise UnavailableError("We couldn’t send the email. Try again in a minute.") from error
