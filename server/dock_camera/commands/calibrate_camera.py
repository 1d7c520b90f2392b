"""Tells an installer whether the camera's placement and settings will work."""

from pathlib import Path

from dock_camera.calibration.drawing import draw_survey
from dock_camera.calibration.findings import Grade, list_findings
from dock_camera.calibration.survey import Survey
from dock_camera.commands.progress import show_progress
from dock_camera.config import CameraConfig
from dock_camera.video.encoding import encode_jpeg
from dock_camera.video.source import open_camera
from dock_camera.vision.pipeline import Pipeline

VERDICTS = {
    Grade.OK: "This placement will work.",
    Grade.WARNING: "This placement can work, but may miss pallets. See the warnings.",
    Grade.FAILED: "This placement will not work.",
}


def calibrate_camera(config: CameraConfig, duration_sec: float, output_path: Path) -> Grade:
    """Prints a report and writes an annotated JPEG. Returns the worst grade in the report."""
    survey = Survey(config)
    pipeline = Pipeline(config.is_marker, config.door_line)
    crossings = []
    with open_camera(config) as source:
        for frame, time_sec in show_progress(source.read_frames(), duration_sec):
            crossings += pipeline.process_frame(frame, time_sec)
            survey.add_frame(frame, time_sec)
            if time_sec >= duration_sec:
                break
    crossings += pipeline.flush_crossings()

    findings = list_findings(survey, crossings)
    for finding in findings:
        print(f"{finding.grade.name:8}{finding.message}")
    output_path.write_bytes(encode_jpeg(draw_survey(survey)))
    height, width = survey.best_image.shape[:2]
    print(f"Wrote {output_path} ({width}x{height}). Check the door line and the truck side in it.")
    grade = max(finding.grade for finding in findings)
    print(VERDICTS[grade])
    return grade
