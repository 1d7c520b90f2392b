import cv2
import pytest

from dock_camera.tests.support.videos import create_video
from dock_camera.upload.spool import open_spool

cv2.setNumThreads(1)


@pytest.fixture(scope="session")
def load_video(tmp_path_factory):
    """PAL-0001 is loaded."""
    return create_video(tmp_path_factory.mktemp("load"))


@pytest.fixture
def spool(tmp_path):
    with open_spool(tmp_path / "spool") as spool:
        yield spool
