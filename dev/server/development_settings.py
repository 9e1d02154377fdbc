"""The production settings, plus CORS for the phone app's browser preview on a loopback port."""

from config import settings as production
from config.settings import *  # noqa: F403

MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"]
CORS_EXPOSE_HEADERS = ["ETag", "Retry-After"]
