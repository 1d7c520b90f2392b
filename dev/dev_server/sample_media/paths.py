from django.conf import settings

MEDIA_DIRECTORY = settings.DEV_DIRECTORY / "media"

# One still for each pallet of SH-1042, and a clip for the first two.
LOAD_STILLS = [MEDIA_DIRECTORY / f"load-{number}.jpg" for number in (1, 2, 3)]
LOAD_CLIPS = [MEDIA_DIRECTORY / f"load-{number}.mp4" for number in (1, 2)]
UNLOAD_STILL = MEDIA_DIRECTORY / "unload.jpg"
UNLOAD_CLIP = MEDIA_DIRECTORY / "unload.mp4"

CRUSHED_CORNER_PHOTO = MEDIA_DIRECTORY / "damage-crushed-corner.jpg"
TORN_WRAP_PHOTO = MEDIA_DIRECTORY / "damage-torn-wrap.jpg"
WATER_DAMAGE_PHOTO = MEDIA_DIRECTORY / "damage-water.jpg"
