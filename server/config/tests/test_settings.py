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


def run_python(arguments, **overrides):
    return subprocess.run(
        [sys.executable, *arguments.split()],
        cwd=settings.BASE_DIR,
        env={**os.environ, **PRODUCTION_ENVIRONMENT, **overrides},
        capture_output=True,
        text=True,
        timeout=120,
    )


def test_production_settings_pass_the_deployment_check():
    result = run_python("manage.py check --deploy --fail-level WARNING")

    assert result.returncode == 0, result.stderr


def test_start_without_required_variables_names_all_of_them():
    result = run_python(
        "manage.py check", SECRET_KEY="", ALLOWED_HOSTS="", DATABASE_URL="", REDIS_URL=""
    )

    assert result.returncode != 0
    assert result.stderr == (
        "Required environment variables are not set: "
        "SECRET_KEY, ALLOWED_HOSTS, DATABASE_URL, REDIS_URL. See docs/deployment.md.\n"
    )


def test_server_with_a_short_secret_key_exits():
    result = run_python(
        "-m uvicorn config.asgi:application --port 0 --workers 2", SECRET_KEY="changeme"
    )

    assert "SECRET_KEY has fewer than 32 characters." in result.stderr


@pytest.mark.parametrize("task_name", settings.CELERY_BEAT_SCHEDULE)
def test_scheduled_task_exists(task_name):
    celery_app.autodiscover_tasks(force=True)

    assert task_name in celery_app.tasks
