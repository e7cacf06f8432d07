from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from trato.errors import InvalidImageError, TooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 60_000_000
JPEG_QUALITY = 85

# `_decode_image` applies the stricter MAX_PIXEL_COUNT before it decodes any pixel.
Image.MAX_IMAGE_PIXELS = None


def normalize_image(source: BinaryIO, *, max_side: int) -> bytes:
    """Return `source` as an upright JPEG without metadata, at most `max_side` pixels a side."""
    try:
        image = _decode_image(source, max_side)
    except (OSError, SyntaxError, ValueError):
        raise InvalidImageError(
            f"file is not a complete image in one of the formats {ACCEPTED_FORMATS}"
        ) from None
    # Pasting onto a new canvas flattens transparency and copies no metadata.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_image(source: BinaryIO, max_side: int) -> Image.Image:
    with Image.open(source, formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise TooLargeError(
                f"file has {image.width}x{image.height} pixels; the limit is {MAX_PIXEL_COUNT}",
                max_pixels=MAX_PIXEL_COUNT,
            )
        image.thumbnail((max_side, max_side))
        return ImageOps.exif_transpose(image).convert("RGBA")
