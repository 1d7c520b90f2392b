import argparse
import logging
import signal
import sys
import threading
from pathlib import Path

import cv2
from pydantic import ValidationError

from dock_camera.calibration.findings import Grade
from dock_camera.commands.analyze_video import analyze_video
from dock_camera.commands.calibrate_camera import calibrate_camera
from dock_camera.commands.watch_stream import watch_stream
from dock_camera.config import AnalysisConfig, load_config
from dock_camera.errors import CameraError, format_validation_error
from dock_camera.vision.door_line import TruckSide


def run_watch_stream(arguments: argparse.Namespace) -> int:
    config = load_config(arguments.config)
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("dock_camera").setLevel(logging.INFO)
    stop_event = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        # A handler can interrupt stop_event.wait() while that holds the lock that set() needs.
        signal.signal(signal_number, lambda *_: threading.Thread(target=stop_event.set).start())
    watch_stream(config, stop_event)
    return 0


def run_analyze_video(arguments: argparse.Namespace) -> int:
    try:
        config = AnalysisConfig(
            marker_pattern=arguments.marker_pattern,
            door_line=arguments.door_line.split(","),
            truck_side=arguments.truck_side,
        )
    except ValidationError as error:
        raise CameraError(format_validation_error(error)) from None
    analyze_video(arguments.video, config)
    return 0


def run_calibrate_camera(arguments: argparse.Namespace) -> int:
    grade = calibrate_camera(
        load_config(arguments.config), arguments.duration_sec, arguments.output
    )
    return 1 if grade is Grade.FAILED else 0


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(
        prog="python -m dock_camera", description="Records pallets that cross a dock door."
    )
    commands = parser.add_subparsers(required=True)

    watch = commands.add_parser("watch-stream", help="watch a stream and post to the server")
    watch.set_defaults(run_command=run_watch_stream)

    analyze = commands.add_parser("analyze-video", help="print a file's crossings as JSON lines")
    analyze.set_defaults(run_command=run_analyze_video)
    analyze.add_argument("video", type=Path)
    analyze.add_argument(
        "--marker-pattern", required=True, metavar="REGEX", help="must match the whole decoded text"
    )
    analyze.add_argument(
        "--door-line", required=True, metavar="X1,Y1,X2,Y2", help="in pixels from the top left"
    )
    analyze.add_argument("--truck-side", required=True, choices=[side.value for side in TruckSide])

    calibrate = commands.add_parser("calibrate-camera", help="check the camera's placement")
    calibrate.set_defaults(run_command=run_calibrate_camera)
    calibrate.add_argument("--duration-sec", type=int, default=30, help="default: %(default)s")
    calibrate.add_argument(
        "--output", type=Path, default="calibration.jpg", help="default: %(default)s"
    )

    for command in (watch, calibrate):
        command.add_argument("--config", type=Path, required=True, metavar="FILE", help="TOML file")
    return parser


def attach_door_line(argv: list[str]) -> list[str]:
    """argparse would take a separate value that starts with a negative X1 for an option."""
    if "--door-line" not in argv[:-1]:
        return argv
    index = argv.index("--door-line")
    return [*argv[:index], f"--door-line={argv[index + 1]}", *argv[index + 2 :]]


def main(argv: list[str]) -> int:
    """Returns the exit status."""
    arguments = create_parser().parse_args(attach_door_line(argv))
    # One computer runs a process for each door, so each keeps to one core.
    cv2.setNumThreads(1)
    try:
        return arguments.run_command(arguments)
    except (CameraError, OSError) as error:
        print(f"error: {error}", file=sys.stderr)
        return 1
    except KeyboardInterrupt:
        return 128 + signal.SIGINT
