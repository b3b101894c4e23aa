"""Converts an uploaded photo to the stored avatar."""

import contextlib
import io

from PIL import Image, ImageOps

from turnout.errors import InvalidInputError, PayloadTooLargeError

AVATAR_SIZE = (512, 512)
MAX_MEGAPIXELS = 50
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85


class InvalidImageError(InvalidInputError):
    code = "invalid_image"
    user_message = "We couldn't read that photo. Choose a JPEG, PNG or WebP image."


class ImageTooLargeError(PayloadTooLargeError):
    code = "image_too_large"
    user_message = f"That photo is too large. The limit is {MAX_MEGAPIXELS} megapixels."


def normalize_color_mode(image: Image.Image) -> Image.Image:
    """Pillow clips 16-bit grey to white, and resizes 1-bit and palette images without a filter."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 256).convert("L")
    return image.convert("RGBA") if image.mode in ("1", "P") else image


def decode_square(content: bytes) -> Image.Image:
    """Return the upright centre of the image, in AVATAR_SIZE."""
    try:
        image = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
        # Only the header has been read at this point.
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError(f"size={image.size} exceeds {MAX_MEGAPIXELS} MP")
        # A JPEG then decodes at a reduced scale, in a fraction of the time and memory.
        image.draft(None, AVATAR_SIZE)
        image.load()
        # Pillow rotates the pixels, then rewrites the EXIF block, which fails on a malformed tag.
        with contextlib.suppress(Exception):
            ImageOps.exif_transpose(image, in_place=True)
        square = ImageOps.fit(normalize_color_mode(image), AVATAR_SIZE, Image.Resampling.LANCZOS)
        return square.convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(str(error), max_megapixels=MAX_MEGAPIXELS) from error
    except Exception as error:
        # Pillow has no common base class for the errors that a malformed file causes.
        raise InvalidImageError(f"cannot decode image: {error}") from error


def convert_to_avatar(content: bytes) -> bytes:
    """Return a JPEG. Drawing on a new image drops all metadata."""
    square = decode_square(content)
    avatar = Image.new("RGB", AVATAR_SIZE, "white")
    avatar.paste(square, mask=square)
    output = io.BytesIO()
    avatar.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
