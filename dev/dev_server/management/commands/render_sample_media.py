from typing import Any

from django.core.management.base import BaseCommand

from dev_server.feed.sample_records import build_manifest
from dev_server.sample_media import paths
from dev_server.sample_media.damage_photos import (
    draw_crushed_corner,
    draw_torn_wrap,
    draw_water_stain,
    write_damage_photo,
)
from dev_server.sample_media.dock_clips import write_crossing


class Command(BaseCommand):
    help = "Draws the clips, stills and damage photos of dev/media again."

    def handle(self, **options: Any) -> None:
        ssccs = [pallet["markerCode"] for pallet in build_manifest(1042, pallet_count=3)]
        write_crossing("load", ssccs[0], 1, paths.LOAD_STILLS[0], paths.LOAD_CLIPS[0])
        write_crossing("load", ssccs[1], 2, paths.LOAD_STILLS[1], paths.LOAD_CLIPS[1])
        write_crossing("load", ssccs[2], 3, paths.LOAD_STILLS[2], None)
        write_crossing("unload", ssccs[1], 2, paths.UNLOAD_STILL, paths.UNLOAD_CLIP)

        write_damage_photo(paths.CRUSHED_CORNER_PHOTO, draw_crushed_corner)
        write_damage_photo(paths.TORN_WRAP_PHOTO, draw_torn_wrap)
        write_damage_photo(paths.WATER_DAMAGE_PHOTO, draw_water_stain)
