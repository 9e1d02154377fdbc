from io import BytesIO

from PIL import Image

from api.errors import InvalidLogoError

MAX_LOGO_BYTES = 2 * 1024 * 1024
# A 2 MiB file can declare billions of pixels. This many take 100 MB to decode.
MAX_LOGO_PIXELS = 25_000_000
TOO_MANY_PIXELS_DETAIL = f"The logo exceeds the limit of {MAX_LOGO_PIXELS} pixels."


def detect_content_type(content: bytes) -> str:
    """Decodes `content` in full. Raises InvalidLogoError unless it is an intact PNG or JPEG."""
    try:
        with Image.open(BytesIO(content), formats=["PNG", "JPEG"]) as image:
            if image.width * image.height > MAX_LOGO_PIXELS:
                raise InvalidLogoError(TOO_MANY_PIXELS_DETAIL)
            image.load()
            # Pillow names a camera's JPEG with an embedded preview "MPO".
            return "image/png" if image.format == "PNG" else "image/jpeg"
    except (Image.DecompressionBombError, Image.DecompressionBombWarning):
        raise InvalidLogoError(TOO_MANY_PIXELS_DETAIL) from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidLogoError("The body is not an intact PNG or JPEG image.") from None
