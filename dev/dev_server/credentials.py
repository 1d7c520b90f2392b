import json
from typing import Any

from django.conf import settings


def read_credentials() -> dict[str, list[dict[str, Any]]]:
    return json.loads((settings.DEV_DIRECTORY / "credentials.json").read_text())


def get_integration_key(site_name: str, source: str) -> str:
    return next(
        entry["key"]
        for entry in read_credentials()["integrationKeys"]
        if (entry["site"], entry["source"]) == (site_name, source)
    )
