"""Production settings. docs/deployment.md describes each environment variable."""

import os
from pathlib import Path

import environ
from csp.constants import NONE, SELF, UNSAFE_INLINE

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent
SECONDS_PER_DAY = 24 * 60 * 60

DEBUG = False
# django-environ would read a generated key that starts with "$" as the name of another variable.
SECRET_KEY = os.environ.get("SECRET_KEY") or env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
OPERATOR_NAME: str = env.str("OPERATOR_NAME")
OPERATOR_EMAIL: str = env.str("OPERATOR_EMAIL")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.sessions",
    "drf_spectacular",
    "api",
    "accounts",
    "logos",
    "sync",
    "pages",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    # These two precede WhiteNoise, so that the dashboard's files get their headers too.
    "csp.middleware.CSPMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "accounts.middleware.discard_malformed_session_cookie",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
]
ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
APPEND_SLASH = False
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
TIME_ZONE = "UTC"
USE_I18N = False

DATABASES = {
    "default": {
        **env.db_url("DATABASE_URL"),
        "CONN_MAX_AGE": env.int("DATABASE_CONNECTION_SECONDS", default=600),
        "CONN_HEALTH_CHECKS": True,
    }
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
MEDIA_ROOT = env.str("MEDIA_ROOT")

# django-environ turns the URL into EMAIL_BACKEND, EMAIL_HOST and the other e-mail settings.
globals().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default=f"Layerworth <{OPERATOR_EMAIL}>")
# Shorter than the app's 15 s timeout, so that the app receives the 503.
EMAIL_TIMEOUT = 10

AUTH_USER_MODEL = "accounts.Account"
SESSION_COOKIE_AGE = 30 * SECONDS_PER_DAY
CODE_SENDS_PER_EMAIL_PER_HOUR: int = env.int("CODE_SENDS_PER_EMAIL_PER_HOUR", default=5)
CODE_SENDS_PER_IP_PER_HOUR: int = env.int("CODE_SENDS_PER_IP_PER_HOUR", default=20)
CODE_FAILURES_PER_EMAIL_PER_DAY: int = env.int("CODE_FAILURES_PER_EMAIL_PER_DAY", default=20)

REQUIRE_HTTPS = env.bool("REQUIRE_HTTPS", default=True)
SECURE_SSL_REDIRECT = SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = REQUIRE_HTTPS
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * SECONDS_PER_DAY if REQUIRE_HTTPS else 0
SECURE_HSTS_INCLUDE_SUBDOMAINS = SECURE_HSTS_PRELOAD = REQUIRE_HTTPS

# A client can forge X-Forwarded-* headers, so they count only behind a declared proxy.
TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None

CONTENT_SECURITY_POLICY = {
    "DIRECTIVES": {
        "default-src": [SELF],
        "script-src": [SELF],
        # The dashboard's dialogs, toasts and printed documents insert <style> elements.
        "style-src": [SELF, UNSAFE_INLINE],
        "img-src": [SELF, "data:", "blob:"],
        "font-src": [SELF, "data:"],
        "frame-src": [SELF, "blob:"],
        "object-src": [NONE],
        "base-uri": [NONE],
        "form-action": [SELF],
        "frame-ancestors": [NONE],
    }
}

DASHBOARD_DIRECTORY = Path(env.str("DASHBOARD_DIRECTORY", str(BASE_DIR.parent / "dashboard/dist")))
WHITENOISE_ROOT = DASHBOARD_DIRECTORY if DASHBOARD_DIRECTORY.is_dir() else None
# Vite puts a content hash in the name of every file under assets/.
WHITENOISE_IMMUTABLE_FILE_TEST = r"^/assets/"

# The largest valid order is about 8 MiB of JSON, so every valid record fits in a push.
DATA_UPLOAD_MAX_MEMORY_SIZE = 10 * 1024 * 1024

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "accounts.authentication.BearerTokenAuthentication",
        "rest_framework.authentication.SessionAuthentication",
    ],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["api.parsers.DepthLimitedJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "api.negotiation.FixedRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "api.error_responses.handle_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Layerworth API",
    "DESCRIPTION": "Accounts, sync and logo storage. docs/api.md explains the rules.",
    "VERSION": "1.0.0",
    # Keeps each enum beside its field, instead of naming a component after the field.
    "POSTPROCESSING_HOOKS": [],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "{asctime} {levelname} {name}: {message}", "style": "{"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    # Replaces Django's default handlers, which would e-mail request details to administrators.
    "loggers": {"django": {"handlers": [], "level": "WARNING"}},
}
