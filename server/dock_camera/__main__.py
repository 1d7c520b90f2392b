import sys

from dock_camera.cli import main

sys.exit(main(sys.argv[1:]))
