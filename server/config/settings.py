"""Production settings. docs/deployment.md describes each environment variable."""

import logging
from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
import orjson
from pythonjsonlogger.core import RESERVED_ATTRS

from config.environment import check_environment

django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parent.parent

env = environ.Env()
env.read_env(BASE_DIR / ".env")
check_environment()

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
REDIS_URL = env.str("REDIS_URL")
# The origin of the links in invitation and password reset e-mails.
PUBLIC_URL = env.str("PUBLIC_URL", default=f"https://{ALLOWED_HOSTS[0]}").rstrip("/")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "realtime",
    "shipping",
    "damage",
    "ingest",
    "documents",
    "provisioning",
]
MIDDLEWARE = ["django.middleware.security.SecurityMiddleware", "core.outages.OutageMiddleware"]
ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health(/ready)?$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
# The X-Frame-Options and CSRF middleware would add four thread switches to each request for no
# protection: no route uses a cookie, and the one HTML page sets frame-ancestors itself.
SILENCED_SYSTEM_CHECKS = ["security.W002", "security.W003"]
# config.body_limits has a limit for each route.
DATA_UPLOAD_MAX_MEMORY_SIZE = 10 * 1024 * 1024

TIME_ZONE = "UTC"
USE_I18N = False

DATABASES = {"default": {**env.db("DATABASE_URL"), "CONN_HEALTH_CHECKS": True}}
DATABASES["default"]["OPTIONS"] = {
    "connect_timeout": 5,
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "tcp_user_timeout": 20_000,
    "pool": {
        "min_size": 2,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": env.float("DATABASE_POOL_TIMEOUT_SECONDS", default=5),
        # The default backoff grows to minutes, and would delay recovery by as much.
        "reconnect_timeout": 5,
    },
    **DATABASES["default"].get("OPTIONS", {}),
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}
CACHES: dict[str, Any] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": REDIS_TIMEOUTS,
    }
}
CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    }
}

CELERY_BROKER_URL = REDIS_URL
# The periodic tasks enqueue lost work again. So a request does not wait for Redis to return, and
# ack_emulation, with which a worker can crash when Redis stops, is not needed.
CELERY_BROKER_TRANSPORT_OPTIONS = {**REDIS_TIMEOUTS, "max_retries": 0, "ack_emulation": False}
CELERY_TASK_PUBLISH_RETRY = False
# A worker waits for Redis without limit.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": interval_sec, "options": {"expires": interval_sec}}
    for task_name, interval_sec in {
        "accounts.tasks.delete_expired_records": 3600,
        "accounts.tasks.enqueue_due_emails": 60,
        "damage.tasks.enqueue_missing_thumbnails": 300,
        "shipping.tasks.enqueue_unprocessed_evidence": 300,
    }.items()
}

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
STORAGES: dict[str, Any] = {"default": {"BACKEND": "core.storage.local.LocalMediaStorage"}}
if bucket_name := env.str("S3_BUCKET", default=""):
    # boto3 reads the credentials and the region from its own AWS_* variables.
    STORAGES["default"] = {
        "BACKEND": "core.storage.s3.S3MediaStorage",
        "OPTIONS": {
            "bucket_name": bucket_name,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default="") or None,
        },
    }

vars().update(env.email("EMAIL_URL", default="smtp://localhost:25"))
EMAIL_TIMEOUT = 15
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default=f"Docktally <docktally@{ALLOWED_HOSTS[0]}>")

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["accounts.hashing.PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator",
        "OPTIONS": {"user_attributes": ["email", "display_name"]},
    },
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(seconds=env.int("ACCESS_TOKEN_SECONDS", default=900)),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=30),
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.AccessTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["core.permissions.DenyAll"],
    "DEFAULT_PARSER_CLASSES": ["drf_orjson_renderer.parsers.ORJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["drf_orjson_renderer.renderers.ORJSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.negotiation.IgnoreAcceptNegotiation",
    "ORJSON_RENDERER_OPTIONS": [orjson.OPT_UTC_Z],
    # Serializers pass datetimes through, and orjson formats them.
    "DATETIME_FORMAT": None,
    "DEFAULT_PAGINATION_CLASS": "core.pagination.KeysetPagination",
    "DEFAULT_SCHEMA_CLASS": "core.schema.DocktallySchema",
    "EXCEPTION_HANDLER": "core.errors.handle_exception",
    "NUM_PROXIES": env.int("NUM_PROXIES", default=1),
    "URL_FORMAT_OVERRIDE": None,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Docktally API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    # Without the default hook, each enum stays inline and needs no global name.
    "POSTPROCESSING_HOOKS": [],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

logging.captureWarnings(True)
LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"request_id": {"()": "core.request_log.RequestIdFilter"}},
    "formatters": {
        "default": {
            "()": "pythonjsonlogger.json.JsonFormatter",
            "fmt": "%(levelname)s %(name)s %(message)s",
            "rename_fields": {"levelname": "level", "name": "logger"},
            "timestamp": True,
            # Not logged: Django's "request" has the query string, Celery's "data" the arguments.
            "reserved_attrs": [*RESERVED_ATTRS, "request", "data", "color_message"],
        }
    },
    "handlers": {
        "stderr": {
            "class": "logging.StreamHandler",
            "filters": ["request_id"],
            "formatter": "default",
        }
    },
    "root": {"handlers": ["stderr"], "level": env.str("LOG_LEVEL", default="INFO")},
    # Listing a logger removes the handlers that its library gave it.
    "loggers": {
        "django": {"level": "NOTSET"},
        "uvicorn": {"level": "NOTSET", "propagate": True},
        # core.request_log replaces the line that these log for a request.
        "django.request": {"level": "ERROR"},
        "uvicorn.access": {"propagate": False},
    },
}
