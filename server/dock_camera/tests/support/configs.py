import json


def write_config(directory, video, **overrides):
    """Returns the path of a configuration file for video. An override of None omits its key."""
    settings = {
        "server_url": "http://127.0.0.1:8000",
        "integration_key": "unused-key",
        "dock": "D3",
        "stream_url": str(video.path),
        "spool_directory": str(directory / "spool"),
        **video.settings,
        **overrides,
    }
    path = directory / "camera.toml"
    lines = [f"{key} = {json.dumps(value)}" for key, value in settings.items() if value is not None]
    path.write_text("\n".join(lines))
    return path
