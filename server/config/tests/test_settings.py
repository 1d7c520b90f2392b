import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

from config.celery import app as celery_app

PRODUCTION_ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "PYTHONPATH": "",
    "SECRET_KEY": secrets.token_hex(32),
    "ALLOWED_HOSTS": "docktally.example.com",
    "DATABASE_URL": "postgres:///docktally",
    "REDIS_URL": "redis://127.0.0.1",
}


def run_deployment_check(**overrides):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=settings.BASE_DIR,
        env={**os.environ, **PRODUCTION_ENVIRONMENT, **overrides},
        capture_output=True,
        text=True,
    )


def test_production_settings_pass_the_deployment_check():
    result = run_deployment_check()

    assert result.returncode == 0, result.stderr


def test_start_without_required_variables_names_all_of_them():
    result = run_deployment_check(SECRET_KEY="", ALLOWED_HOSTS="", DATABASE_URL="", REDIS_URL="")

    assert result.returncode == 1
    assert result.stderr == (
        "Required environment variables are not set: "
        "SECRET_KEY, ALLOWED_HOSTS, DATABASE_URL, REDIS_URL. See docs/deployment.md.\n"
    )


def test_start_with_a_short_secret_key_is_refused():
    result = run_deployment_check(SECRET_KEY="changeme")

    assert result.returncode == 1
    assert result.stderr.startswith("SECRET_KEY has fewer than 32 characters.")


@pytest.mark.parametrize("task_name", settings.CELERY_BEAT_SCHEDULE)
def test_scheduled_task_exists(task_name):
    celery_app.autodiscover_tasks(force=True)

    assert task_name in celery_app.tasks
