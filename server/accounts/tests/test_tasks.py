from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import CodePurpose, OneTimeCode, RateLimitEntry, UserSession
from accounts.services.one_time_codes import create_password_link, replace_code
from accounts.tasks import delete_expired_records, enqueue_due_emails, send_code_email
from accounts.tests.api_requests import post_login, post_password_reset, post_user
from accounts.tests.links import find_link, submit_password
from tests.support.concurrency import run_concurrently
from tests.support.processes import find_free_port
from tests.support.smtp import run_smtp_server


@pytest.fixture
def smtp_port(settings):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = find_free_port()
    return settings.EMAIL_PORT


@pytest.fixture
def mailbox(smtp_port):
    with run_smtp_server(smtp_port) as mailbox:
        yield mailbox


@pytest.fixture
def unsent_code(operator):
    return replace_code(operator, CodePurpose.PASSWORD_RESET, needs_email=True)


class TestEmailDelivery:
    def test_temporary_smtp_error_is_retried(self, mailbox, unsent_code):
        mailbox.recipient_errors = ["451 Try again later"] * 2

        send_code_email.delay(unsent_code.id)

        [message] = mailbox.messages
        assert submit_password(find_link(message.get_content())).status_code == 200

    def test_rejected_address_is_not_retried(self, mailbox, unsent_code):
        mailbox.recipient_errors = ["550 No such user"]

        send_code_email.delay(unsent_code.id)
        enqueue_due_emails()

        assert mailbox.messages == []

    def test_email_missed_while_smtp_was_down_is_sent_afterwards(
        self, transactional_db, smtp_port, admin_client, site
    ):
        assert post_user(admin_client, site).status_code == 201

        with run_smtp_server(smtp_port) as mailbox:
            enqueue_due_emails()

        [message] = mailbox.messages
        assert submit_password(find_link(message.get_content())).status_code == 200

    def test_failed_attempt_does_not_move_the_retry_deadline(self, smtp_port, unsent_code):
        send_code_email.delay(unsent_code.id)

        assert OneTimeCode.objects.get().expires_at == unsent_code.expires_at

    def test_email_whose_task_was_lost_is_sent(self, unsent_code, mailoutbox):
        enqueue_due_emails()

        assert [message.to for message in mailoutbox] == [[unsent_code.user.email]]

    def test_repeated_task_sends_one_email(self, unsent_code, mailoutbox):
        send_code_email.delay(unsent_code.id)
        send_code_email.delay(unsent_code.id)

        assert len(mailoutbox) == 1

    def test_concurrent_tasks_send_one_email(self, transactional_db, mailbox, unsent_code):
        run_concurrently(*[lambda: send_code_email(unsent_code.id)] * 3)

        assert len(mailbox.messages) == 1

    def test_email_past_its_retry_deadline_is_dropped(self, unsent_code, mailoutbox):
        OneTimeCode.objects.update(expires_at=timezone.now())

        send_code_email.delay(unsent_code.id)

        assert mailoutbox == []

    def test_printed_link_is_not_emailed(self, operator, mailoutbox):
        create_password_link(operator)

        enqueue_due_emails()

        assert mailoutbox == []


class TestDeleteExpiredRecords:
    @pytest.fixture(autouse=True)
    def create_records(self, operator):
        post_login(operator.email)
        post_password_reset(operator.email)

    @pytest.mark.parametrize("model", [OneTimeCode, RateLimitEntry, UserSession])
    def test_keeps_current_rows(self, model):
        delete_expired_records()

        assert model.objects.exists()

    @pytest.mark.parametrize("model", [OneTimeCode, RateLimitEntry])
    def test_deletes_expired_rows(self, model):
        model.objects.update(expires_at=timezone.now())

        delete_expired_records()

        assert not model.objects.exists()

    def test_deletes_a_session_whose_refresh_token_has_expired(self):
        UserSession.objects.update(refreshed_at=timezone.now() - timedelta(days=31))

        delete_expired_records()

        assert not UserSession.objects.exists()
