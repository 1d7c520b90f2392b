from uuid import UUID

from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.models import OneTimeCode, RateLimitEntry, UserSession
from accounts.services.emails import send_email_if_due


# smtplib's exceptions are subclasses of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=3)
def send_code_email(code_id: UUID) -> None:
    send_email_if_due(code_id)


@shared_task
def enqueue_due_emails() -> None:
    """Periodic. Finds the e-mails missed while Redis, the worker or the SMTP server was down."""
    now = timezone.now()
    for code in OneTimeCode.objects.filter(email_due_at__lte=now, expires_at__gt=now):
        send_code_email.delay(code.id)


@shared_task
def delete_expired_records() -> None:
    """Periodic."""
    now = timezone.now()
    OneTimeCode.objects.filter(expires_at__lt=now).delete()
    RateLimitEntry.objects.filter(expires_at__lt=now).delete()
    UserSession.objects.filter(refreshed_at__lt=now - RefreshToken.lifetime).delete()
