"""Sends the e-mails of one-time codes. A secret is made only now, so no queue ever holds one."""

import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from django.core.mail import EmailMessage
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.timesince import timeuntil

from accounts.models import CodePurpose, OneTimeCode
from accounts.services.one_time_codes import CODE_LIFETIMES, issue_link

logger = logging.getLogger(__name__)

SUBJECTS: dict[str, str] = {
    CodePurpose.INVITATION: "You are invited to Docktally",
    CodePurpose.PASSWORD_RESET: "Reset your Docktally password",
}
# If a worker dies while sending, the e-mail is due again after this time.
SEND_LEASE = timedelta(minutes=2)


def build_email(code: OneTimeCode, link: str) -> EmailMessage:
    now = timezone.now()
    context = {
        "user": code.user,
        "site_names": code.user.sites.order_by("name").values_list("name", flat=True),
        "link": link,
        "lifetime": timeuntil(now + CODE_LIFETIMES[code.purpose], now),
    }
    return EmailMessage(
        subject=SUBJECTS[code.purpose],
        body=render_to_string(f"accounts/{code.purpose}_email.txt", context),
        to=[code.user.email],
        headers={"Auto-Submitted": "auto-generated"},
    )


def is_recipient_rejected(error: OSError) -> bool:
    """True for an SMTP 5xx reply to the recipient, which a retry would only repeat."""
    return isinstance(error, SMTPRecipientsRefused) and all(
        reply_code >= 500 for reply_code, _ in error.recipients.values()
    )


def send_email_if_due(code_id: UUID) -> None:
    """Raises OSError, and leaves the e-mail due, if sending failed and may succeed later."""
    now = timezone.now()
    codes = OneTimeCode.objects.filter(id=code_id, expires_at__gt=now)
    code = codes.select_related("user").first()
    is_claimed = codes.filter(email_due_at__lte=now).update(email_due_at=now + SEND_LEASE)
    if code is None or not is_claimed:
        return

    try:
        build_email(code, issue_link(code)).send()
    except OSError as error:
        if not is_recipient_rejected(error):
            codes.update(email_due_at=now, expires_at=code.expires_at, code_hash=None)
            raise
        logger.warning("The SMTP server rejected the address of user %s: %s", code.user_id, error)
    codes.update(email_due_at=None)
