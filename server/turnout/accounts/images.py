"""Converts an uploaded photo to the stored avatar."""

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


def decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
        # Only the header has been read at this point.
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError(f"size={image.size} exceeds {MAX_MEGAPIXELS} MP")
        # A JPEG then decodes at a reduced scale, in a fraction of the time and memory.
        image.draft(None, AVATAR_SIZE)
        ImageOps.exif_transpose(image, in_place=True)
        return image.convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(str(error), max_megapixels=MAX_MEGAPIXELS) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(f"cannot decode image: {error}") from error


def convert_to_avatar(content: bytes) -> bytes:
    """Return an upright, centre-cropped JPEG. Drawing on a new image drops all metadata."""
    square = ImageOps.fit(decode_image(content), AVATAR_SIZE, Image.Resampling.LANCZOS)
    avatar = Image.new("RGB", AVATAR_SIZE, "white")
    avatar.paste(square, mask=square)
    output = io.BytesIO()
    avatar.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
