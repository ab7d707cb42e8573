"""Server settings, read from the environment. See docs/operations/configuration.md."""

from datetime import timedelta
from pathlib import Path
from urllib.parse import urlsplit

import django_stubs_ext
import environ
from django.conf import global_settings

django_stubs_ext.monkeypatch()

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
DEBUG = env.bool("DEBUG", default=False)
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])
CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])
CORS_ALLOW_HEADERS = ["authorization", "content-type", "x-workspace-id"]
TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)

IS_HTTPS = PUBLIC_URL.startswith("https://")
SECURE_SSL_REDIRECT = CSRF_COOKIE_SECURE = IS_HTTPS
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60 if IS_HTTPS else 0
SECURE_HSTS_INCLUDE_SUBDOMAINS = SECURE_HSTS_PRELOAD = IS_HTTPS
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
SECURE_REFERRER_POLICY = "no-referrer"

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.staticfiles",
    "corsheaders",
    "drf_spectacular",
    "slatebook.core",
    "slatebook.accounts",
    "slatebook.workspaces",
    "slatebook.realtime",
    "slatebook.contacts",
    "slatebook.contact_files",
    "slatebook.projects",
    "slatebook.funnels",
    "slatebook.media",
    "slatebook.message_templates",
    "slatebook.messaging",
    "slatebook.chat",
    "slatebook.scheduling",
    "slatebook.workflows",
    "slatebook.notifications",
    "slatebook.dashboard",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
TIME_ZONE = "UTC"
USE_I18N = False

DATABASES = {
    "default": {
        **env.db_url("DATABASE_URL"),
        "CONN_MAX_AGE": 600,
        "CONN_HEALTH_CHECKS": True,
        "TEST": {"CHARSET": "utf8mb4", "COLLATION": "utf8mb4_unicode_520_ci"},
    }
}
DATABASES["default"].setdefault("OPTIONS", {}).update(
    charset="utf8mb4",
    # Row locks exclude double bookings only if a read after the lock sees committed rows.
    isolation_level="read committed",
    # MySQL underestimates skip scans and prefers them to an exact index. MariaDB skips the comment.
    init_command="/*!80013 SET optimizer_switch = 'skip_scan=off' */",
)

REDIS_URL = env.str("REDIS_URL")
REDIS_NAMESPACE = env.str("REDIS_NAMESPACE", default="slatebook")
REDIS_CONNECTION_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 2}
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_NAMESPACE,
        "OPTIONS": REDIS_CONNECTION_OPTIONS,
    }
}
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    **REDIS_CONNECTION_OPTIONS,
    "global_keyprefix": f"{REDIS_NAMESPACE}:",
    # Applies to the connection that publishes a task, not to a worker's.
    "max_retries": 0,
    # Periodic tasks enqueue lost work again. With the emulation, a worker that holds a prefetched
    # task exits when Redis goes down (kombu 5.7).
    "ack_emulation": False,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
# A request does not wait for Redis: periodic tasks enqueue pending rows again.
CELERY_TASK_PUBLISH_RETRY = False

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM")

SMS_GATEWAY_URL = env.str("SMS_GATEWAY_URL", default="")
WEBHOOK_SECRET = env.str("WEBHOOK_SECRET", default="")

PASSKEY_RP_ID = env.str("PASSKEY_RP_ID", default=urlsplit(PUBLIC_URL).hostname)
PASSKEY_EXTRA_ORIGINS = env.list("PASSKEY_EXTRA_ORIGINS", default=[])
APPLE_APP_ID = env.str("APPLE_APP_ID", default="")
ANDROID_PACKAGE_NAME = env.str("ANDROID_PACKAGE_NAME", default="com.slatebook.app")
ANDROID_CERTIFICATE_FINGERPRINTS = env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])

STATIC_URL = "/static/"
WHITENOISE_USE_FINDERS = True
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media"))
S3_BUCKET = env.str("S3_BUCKET", default="")
if S3_BUCKET:
    from boto3.s3.transfer import TransferConfig  # type: ignore[import-untyped]

    STORAGES = {
        **global_settings.STORAGES,
        "default": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": S3_BUCKET,
                "endpoint_url": env.str("S3_ENDPOINT_URL", default="") or None,
                "region_name": env.str("S3_REGION", default="us-east-1"),
                "access_key": env.str("S3_ACCESS_KEY_ID"),
                "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
                "signature_version": "s3v4",
                # By default a download stays in memory and an upload buffers ten 8 MB parts.
                "max_memory_size": 1024 * 1024,
                "transfer_config": TransferConfig(use_threads=False),
            },
        },
    }

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rest_framework_simplejwt.authentication.JWTAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["slatebook.core.permissions.DenyAll"],
    "DEFAULT_RENDERER_CLASSES": ["slatebook.core.renderers.CamelCaseJSONRenderer"],
    "DEFAULT_PARSER_CLASSES": ["slatebook.core.parsers.SizeLimitedJSONParser"],
    "DEFAULT_PAGINATION_CLASS": "slatebook.core.pagination.KeysetPagination",
    "DEFAULT_SCHEMA_CLASS": "slatebook.core.schema.ApiSchema",
    "EXCEPTION_HANDLER": "slatebook.core.errors.handle_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "JSON_UNDERSCOREIZE": {
        "no_underscore_before_number": True,
        # The keys inside these fields are data, or WebAuthn JSON, and keep their case.
        "ignore_fields": (
            "credential",
            "custom_values",
            "projects_by_status",
            "public_key",
            "variables",
        ),
    },
}
SIGN_IN_RATE_PER_IP = env.str("SIGN_IN_RATE_PER_IP", default="60/hour")
SIGN_IN_CODES_PER_ADDRESS = env.int("SIGN_IN_CODES_PER_ADDRESS", default=10)
PUBLIC_FORM_RATE_PER_IP = env.str("PUBLIC_FORM_RATE_PER_IP", default="20/hour")
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(minutes=15)}
SPECTACULAR_SETTINGS = {
    "TITLE": "Slatebook API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "SCHEMA_PATH_PREFIX": "/",
    "COMPONENT_SPLIT_REQUEST": True,
    "CAMELIZE_NAMES": True,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "slatebook.core.schema.require_response_properties",
    ],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
