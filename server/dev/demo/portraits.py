"""Draws flat portraits in the style of the app's illustrations."""

from random import Random

from PIL import Image, ImageDraw

from wabi.core.images import encode_jpeg

CANVAS_UNITS = 100
# Pillow draws without anti-aliasing, so the portrait is drawn large and then reduced.
PIXELS_PER_UNIT = 9
REDUCTION_FACTOR = 3

BACKGROUND_COLORS = ["#CDEBD6", "#FDE7C7", "#DBEAFE", "#FCE7F3", "#EDE9FE", "#CCFBF1"]
CLOTHING_COLORS = ["#078930", "#1E429F", "#B4450F", "#BE185D", "#6D28D9", "#0F766E"]
HEADSCARF_COLORS = ["#FFFFFF", "#F7C325", "#DA121A", "#3B82F6"]
SKIN_COLORS = ["#7A4A2E", "#8D5A3B", "#9A6543", "#A9744F"]
HAIR_COLOR = "#241510"
EARRING_COLOR = "#F7C325"


def draw_portrait(random: Random, *, is_woman: bool) -> bytes:
    side = CANVAS_UNITS * PIXELS_PER_UNIT
    image = Image.new("RGB", (side, side), random.choice(BACKGROUND_COLORS))
    canvas = ImageDraw.Draw(image)
    skin_color = random.choice(SKIN_COLORS)

    canvas.ellipse(_build_box(50, 112, 40, 38), random.choice(CLOTHING_COLORS))
    if not is_woman:
        canvas.ellipse(_build_box(50, 40, 21, 19), HAIR_COLOR)
        canvas.ellipse(_build_box(50, 70, 8, 12), skin_color)
    elif random.random() < 0.5:
        headscarf_color = random.choice(HEADSCARF_COLORS)
        canvas.ellipse(_build_box(50, 48, 26, 31), headscarf_color)
        canvas.ellipse(_build_box(50, 76, 27, 13), headscarf_color)
        canvas.ellipse(_build_box(50, 44, 18, 20), HAIR_COLOR)
    else:
        hair_radius = random.randint(24, 29)
        canvas.ellipse(_build_box(50, 40, hair_radius, hair_radius), HAIR_COLOR)
        canvas.ellipse(_build_box(50, 70, 7, 12), skin_color)
        for earring_x in (32, 68):
            canvas.ellipse(_build_box(earring_x, 57, 2.5, 2.5), EARRING_COLOR)

    canvas.ellipse(_build_box(50, 50, 18, 20), skin_color)
    for eye_x in (43, 57):
        canvas.ellipse(_build_box(eye_x, 49, 2, 2), HAIR_COLOR)
    canvas.arc(_build_box(50, 55, 8, 7), 35, 145, HAIR_COLOR, width=2 * PIXELS_PER_UNIT)
    return encode_jpeg(image.reduce(REDUCTION_FACTOR), quality=95)


def _build_box(x: float, y: float, radius_x: float, radius_y: float) -> list[float]:
    edges = (x - radius_x, y - radius_y, x + radius_x, y + radius_y)
    return [edge * PIXELS_PER_UNIT for edge in edges]
