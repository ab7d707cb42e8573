"""Settings for pytest, mypy and schema generation. Only DATABASE_URL and REDIS_URL are external."""

import os
from pathlib import Path

import environ

environ.Env.read_env(Path(__file__).resolve().parents[3] / ".env")
os.environ.setdefault("DATABASE_URL", "mysql://root@127.0.0.1:3306/slatebook_dev")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.update(
    SECRET_KEY="test-only-secret-key-with-at-least-32-bytes",
    PUBLIC_URL="http://testserver",
    EMAIL_URL="memorymail://",
    EMAIL_FROM="slatebook@example.com",
    S3_BUCKET="",
    REDIS_NAMESPACE=f"slatebook-test-{os.getpid()}",
)

from config.settings import *  # noqa: E402, F403

CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
