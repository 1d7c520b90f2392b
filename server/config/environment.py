import os
import sys
from typing import NoReturn

REQUIRED_VARIABLES = ["SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL", "REDIS_URL"]
# SECRET_KEY signs the access tokens, and RFC 7518 requires 256 bits of an HS256 key.
MIN_SECRET_KEY_LENGTH = 32
# After any other exit code, uvicorn starts the worker process again, endlessly.
STARTUP_FAILURE_EXIT_CODE = 3


def abort_startup(message: str) -> NoReturn:
    print(message, file=sys.stderr)
    sys.exit(STARTUP_FAILURE_EXIT_CODE)


def check_environment() -> None:
    """Exits with a one-line message unless the required environment variables are usable."""
    if missing_names := [name for name in REQUIRED_VARIABLES if not os.environ.get(name)]:
        abort_startup(
            f"Required environment variables are not set: {', '.join(missing_names)}. "
            "See docs/deployment.md."
        )
    if len(os.environ["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        abort_startup(
            f"SECRET_KEY has fewer than {MIN_SECRET_KEY_LENGTH} characters. "
            "Generate one with `openssl rand -hex 32`."
        )
