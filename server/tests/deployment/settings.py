"""The production settings, with periodic tasks that run every second."""

from config.settings import *  # noqa: F403
from config.settings import CELERY_BEAT_SCHEDULE

for entry in CELERY_BEAT_SCHEDULE.values():
    entry["schedule"] = 1
