import cv2
import numpy as np

from dock_camera.calibration.survey import Survey

# Blue, green, red.
DOOR_LINE_COLOR = (200, 0, 200)
MARKER_COLOR = (0, 140, 0)
IGNORED_COLOR = (90, 90, 90)
TEXT_COLOR = (255, 255, 255)
FONT = cv2.FONT_HERSHEY_SIMPLEX


def round_point(point: np.ndarray) -> tuple[int, int]:
    return round(point[0]), round(point[1])


def draw_caption(image: np.ndarray, text: str, point: np.ndarray, color: tuple[int, ...]) -> None:
    """Draws text on a box whose bottom left corner is at point, or as near as the image allows."""
    font_scale = max(image.shape) / 2000
    (width, height), baseline = cv2.getTextSize(text, FONT, font_scale, 1)
    limits = (0, height + baseline), (image.shape[1] - width, image.shape[0])
    x, y = round_point(np.clip(point, *limits))
    cv2.rectangle(image, (x, y - height - baseline), (x + width, y), color, cv2.FILLED)
    cv2.putText(image, text, (x, y - baseline), FONT, font_scale, TEXT_COLOR, 1, cv2.LINE_AA)


def draw_survey(survey: Survey) -> np.ndarray:
    """Returns the survey's best frame with the door line, the truck side and the symbols."""
    image, door_line = survey.best_image.copy(), survey.config.door_line
    long_edge = max(image.shape)
    thickness = max(2, long_edge // 500)

    middle = np.array([image.shape[1], image.shape[0]]) / 2
    on_line = middle - door_line.get_distance(middle) * door_line.truck_direction
    along = door_line.truck_direction[::-1] * (1, -1) * long_edge
    ends = round_point(on_line - along), round_point(on_line + along)
    cv2.line(image, *ends, DOOR_LINE_COLOR, thickness, cv2.LINE_AA)
    tip = on_line + door_line.truck_direction * long_edge / 12
    cv2.arrowedLine(image, round_point(on_line), round_point(tip), DOOR_LINE_COLOR, thickness)
    draw_caption(image, "Truck", tip, DOOR_LINE_COLOR)

    for symbol in survey.best_symbols:
        color = MARKER_COLOR if survey.config.is_marker(symbol) else IGNORED_COLOR
        cv2.polylines(image, [symbol.corners.astype(np.int32)], True, color, thickness)
        caption = f"{symbol.pixels_per_module:.1f} px/module"
        draw_caption(image, caption, symbol.corners.min(axis=0) - thickness, color)
    return image
