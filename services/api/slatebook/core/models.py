import uuid

from django.db import models
from django.db.backends.base.base import BaseDatabaseWrapper
from django.utils import timezone

# For addresses, hashes and sort keys. The default collation ignores case and accents.
BINARY_COLLATION = "utf8mb4_bin"


class AsciiUUIDField(models.UUIDField[uuid.UUID | str, uuid.UUID]):
    """MySQL stores a UUID as text, which it compares faster without a Unicode collation.

    MariaDB has a native type. Foreign keys take the same column type.
    """

    def db_type(self, connection: BaseDatabaseWrapper) -> str | None:
        if connection.features.has_native_uuid_field:
            return super().db_type(connection)
        return "char(32) CHARACTER SET ascii COLLATE ascii_bin"


class BaseModel(models.Model):
    id = AsciiUUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True
