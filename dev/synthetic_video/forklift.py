"""Draws the forklift and the people."""

from synthetic_video.canvas import BLACK, WHITE, Canvas, Color, Point, scale_color

FORKLIFT_REAR_M = -2.75
BODY: Color = (24, 128, 236)
STEEL: Color = (62, 58, 56)
VEST: Color = (50, 226, 204)
OVERALLS: Color = (96, 58, 36)
SKIN: Color = (132, 164, 214)


def draw_upper_body(canvas: Canvas, hip: Point) -> None:
    x, y = hip
    canvas.draw_path([(x, y + 0.1), (x + 0.02, y + 0.42)], 0.3, VEST)
    canvas.fill_box((x - 0.14, y + 0.18, x + 0.155, y + 0.23), WHITE)
    canvas.fill_circle((x + 0.04, y + 0.73), 0.11, WHITE)
    canvas.fill_circle((x + 0.05, y + 0.66), 0.09, SKIN)
    canvas.draw_path([(x - 0.06, y + 0.73), (x + 0.18, y + 0.73)], 0.045, WHITE)


def draw_worker(canvas: Canvas) -> None:
    """Draws a worker who stands at the origin."""
    for foot_x in (-0.1, 0.1):
        canvas.draw_path([(foot_x / 2, 0.95), (foot_x, 0.1)], 0.19, OVERALLS)
        canvas.draw_path([(foot_x - 0.03, 0.04), (foot_x + 0.12, 0.04)], 0.1, BLACK)
    draw_upper_body(canvas, (0, 1.0))
    canvas.draw_path([(0.02, 1.42), (0.0, 1.15), (0.1, 0.98)], 0.09, OVERALLS)


def draw_forklift(canvas: Canvas) -> None:
    """Draws a forklift whose forks are centred on x = 0."""
    canvas.draw_path([(-1.98, 1.45), (-1.93, 1.0), (-1.55, 1.0)], 0.12, BLACK)
    canvas.draw_path([(-1.72, 1.1), (-1.34, 1.1), (-1.24, 0.68)], 0.16, OVERALLS)
    draw_upper_body(canvas, (-1.75, 1.1))
    canvas.draw_path([(-1.72, 1.52), (-1.55, 1.33), (-1.3, 1.36)], 0.085, OVERALLS)
    canvas.draw_path([(-1.02, 0.95), (-1.22, 1.35)], 0.05, BLACK)
    canvas.draw_path([(-1.34, 1.3), (-1.12, 1.41)], 0.035, BLACK)
    canvas.draw_path([(-2.14, 1.0), (-2.1, 2.08), (-1.2, 2.08), (-0.94, 0.9)], 0.065, STEEL)
    canvas.fill_box((-2.04, 2.11, -1.94, 2.2), (30, 170, 255))

    outline = [(-2.62, 0.22), (-2.72, 0.45), (-2.7, 0.92), (-2.5, 1.08), (-2.1, 1.08), (-2.0, 0.94)]
    outline += [(-1.5, 0.94), (-1.42, 0.6), (-1.16, 0.6), (-1.1, 1.0), (-0.86, 0.94), (-0.86, 0.22)]
    canvas.fill_polygon(outline, BODY)
    canvas.fill_box((-2.62, 0.2, -0.86, 0.34), scale_color(BODY, 0.72))
    for y in (0.66, 0.73, 0.8):
        canvas.draw_path([(-1.98, y), (-1.64, y)], 0.022, scale_color(BODY, 0.5))
    for x, radius in ((-2.26, 0.26), (-1.1, 0.3)):
        canvas.fill_circle((x, radius), radius, BLACK)
        canvas.fill_circle((x, radius), radius * 0.55, (170, 168, 165))
        canvas.fill_circle((x, radius), radius * 0.2, STEEL)

    canvas.fill_box((-0.82, 0.14, -0.68, 2.2), STEEL)
    canvas.fill_box((-0.765, 0.5, -0.735, 2.1), (176, 172, 168))
    canvas.draw_path([(-0.64, 1.15), (-0.64, 0.21), (0.5, 0.21)], 0.045, BLACK)
