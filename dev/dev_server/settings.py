"""Development settings: the production settings with local defaults and in-process stand-ins."""

import os
from pathlib import Path

import environ

DEV_DIRECTORY = Path(__file__).resolve().parent.parent

environ.Env.read_env(DEV_DIRECTORY.parent / ".env")
os.environ.setdefault("SECRET_KEY", "development-only-secret-key-of-docktally")
os.environ.setdefault("ALLOWED_HOSTS", "localhost,*")
os.environ.setdefault("PUBLIC_URL", "http://localhost:8000")
os.environ.setdefault("DATABASE_URL", "postgres:///docktally_dev")
os.environ.setdefault("REDIS_URL", "")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("MEDIA_ROOT", str(DEV_DIRECTORY / ".data" / "media"))
os.environ.setdefault("NUM_PROXIES", "0")

from config.settings import *  # noqa: E402, F403
from config.settings import INSTALLED_APPS, MIDDLEWARE, REDIS_URL  # noqa: E402

SECURE_SSL_REDIRECT = False

# The browser preview runs on another origin than the API.
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev_server"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True

if not REDIS_URL:
    CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    CELERY_BROKER_URL = "memory://"
    CELERY_TASK_ALWAYS_EAGER = True
