"""Development settings: the production settings with local defaults and in-process stand-ins."""

import os
from pathlib import Path

import environ

DEV_DIRECTORY = Path(__file__).resolve().parent.parent
IN_PROCESS_REDIS_URL = "memory://localhost/"

environ.Env.read_env(DEV_DIRECTORY.parent / ".env")
os.environ.setdefault("SECRET_KEY", "development-only-secret-key-of-docktally")
os.environ.setdefault("ALLOWED_HOSTS", "localhost,*")
os.environ.setdefault("PUBLIC_URL", "http://localhost:8000")
os.environ.setdefault("DATABASE_URL", "postgres:///docktally_dev")
os.environ["REDIS_URL"] = os.environ.get("REDIS_URL") or IN_PROCESS_REDIS_URL
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("MEDIA_ROOT", str(DEV_DIRECTORY / ".data" / "media"))
os.environ.setdefault("NUM_PROXIES", "0")
os.environ.setdefault("LOG_LEVEL", "WARNING")

from config.settings import *  # noqa: E402, F403
from config.settings import INSTALLED_APPS, LOGGING, MIDDLEWARE, REDIS_URL  # noqa: E402

SECURE_SSL_REDIRECT = False
LOGGING["formatters"]["default"] = {"format": "%(levelname)s %(name)s: %(message)s"}

# The browser preview runs on another origin than the API.
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev_server"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True

if REDIS_URL == IN_PROCESS_REDIS_URL:
    CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    CELERY_TASK_ALWAYS_EAGER = True
