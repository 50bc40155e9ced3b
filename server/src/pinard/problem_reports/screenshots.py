"""Re-encodes an uploaded image, so that no byte of the original file is stored."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from pinard.errors import InvalidInputError, TooLargeError

MAX_SCREENSHOT_BYTES = 10 * 1024 * 1024
MAX_MEGAPIXELS = 40
MAX_STORED_SIZE = (2048, 2048)


def build_pixel_limit_error() -> TooLargeError:
    return TooLargeError(
        "image_too_large",
        f"screenshot exceeds max_megapixels={MAX_MEGAPIXELS}",
        {"max_megapixels": MAX_MEGAPIXELS},
    )


def encode_screenshot(upload: BinaryIO) -> bytes:
    """Return an upright JPEG without metadata."""
    try:
        with Image.open(upload, formats=("JPEG", "PNG", "WEBP")) as original:
            if original.width * original.height > MAX_MEGAPIXELS * 1_000_000:
                raise build_pixel_limit_error()
            original.thumbnail(MAX_STORED_SIZE)
            upright = ImageOps.exif_transpose(original).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise build_pixel_limit_error() from error
    except (OSError, ValueError, SyntaxError) as error:
        raise InvalidInputError({"screenshot": "not_an_image"}, "invalid_image") from error
    # A new image inherits no metadata, and gives transparent pixels a background.
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    output = BytesIO()
    image.save(output, "JPEG", quality=80)
    return output.getvalue()
