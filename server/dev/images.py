"""Illustrations that stand in for photos."""

import random
from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

BACKGROUND_COLORS = ("#5B4BC4", "#2F6FD0", "#14808F", "#A8506F", "#3D7F5B", "#B06C35")
SKIN_COLORS = ("#F2C9A5", "#DDA77B", "#B97A50", "#8A5636")
HAIR_COLORS = ("#22170F", "#4A2E1B", "#7A4A22", "#15151C")


@cache
def draw_portrait(name: str) -> bytes:
    generator = random.Random(name)
    image = Image.new("RGB", (400, 400), generator.choice(BACKGROUND_COLORS))
    skin, hair = generator.choice(SKIN_COLORS), generator.choice(HAIR_COLORS)
    draw = ImageDraw.Draw(image)
    draw.ellipse((50, 290, 350, 560), fill="#1B2540")
    draw.rounded_rectangle((170, 240, 230, 320), radius=28, fill=skin)
    draw.ellipse((112, 66, 288, 236), fill=hair)
    draw.ellipse((124, 100, 276, 278), fill=skin)
    draw.chord((120, 76, 280, 210), start=180, end=360, fill=hair)
    draw.ellipse((162, 180, 178, 196), fill=hair)
    draw.ellipse((222, 180, 238, 196), fill=hair)
    draw.arc((172, 200, 228, 244), start=30, end=150, fill="#7A3B2E", width=5)
    return _encode_jpeg(image)


@cache
def draw_document(title: str) -> bytes:
    image = Image.new("RGB", (856, 540), "#E8ECF4")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, 856, 110), fill="#2B4A8B")
    draw.text((40, 32), f"SAMPLE {title.upper()}", "white", ImageFont.load_default(40))
    draw.rounded_rectangle((40, 160, 280, 470), radius=16, fill="#B9C3D8")
    for index, width in enumerate((480, 360, 420, 280, 390)):
        top = 170 + index * 62
        draw.rounded_rectangle((320, top, 320 + width, top + 26), radius=13, fill="#B9C3D8")
    return _encode_jpeg(image)


@cache
def draw_vehicle() -> bytes:
    image = Image.new("RGB", (800, 500), "#26324F")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 370, 800, 500), fill="#1A2238")
    draw.polygon([(220, 250), (300, 150), (510, 150), (610, 250)], fill="#D8DEEA")
    draw.polygon([(262, 245), (315, 172), (498, 172), (568, 245)], fill="#5D7BB0")
    draw.rounded_rectangle((100, 240, 710, 360), radius=45, fill="#D8DEEA")
    for centre_x in (240, 570):
        draw.circle((centre_x, 360), 55, fill="#0E1322")
        draw.circle((centre_x, 360), 24, fill="#8E99B3")
    return _encode_jpeg(image)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=90)
    return output.getvalue()
