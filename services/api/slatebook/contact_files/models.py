from typing import Self

from django.db import models

from slatebook.contacts.models import Contact
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member, WorkspaceModel


class ColumnTarget(models.TextChoices):
    IGNORE = "ignore"
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    FULL_NAME = "full_name"
    EMAIL = "email"
    PHONE = "phone"
    COMPANY = "company"
    TYPE = "type"
    TAGS = "tags"
    OWNER = "owner"
    CUSTOM_FIELD = "custom_field"


class ContactImportQuerySet(models.QuerySet["ContactImport"]):
    def filter_by_access(self, member: Member) -> Self:
        imports = self.filter(workspace_id=member.workspace_id)
        return imports if member.has_access(Access.OWNER) else imports.filter(created_by=member)


class ContactImport(WorkspaceModel):
    class Format(models.TextChoices):
        CSV = "csv"
        VCARD = "vcard"

    class Status(models.TextChoices):
        PREVIEW = "preview"
        RUNNING = "running"
        COMPLETED = "completed"
        FAILED = "failed"

    class ErrorCode(models.TextChoices):
        ACCESS_LOST = "access_lost"
        PROCESSING_FAILED = "processing_failed"

    class DateOrder(models.TextChoices):
        DAY_FIRST = "day_first"
        MONTH_FIRST = "month_first"

    class DecimalSeparator(models.TextChoices):
        POINT = "point"
        COMMA = "comma"

    created_by = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    file_name = models.CharField(max_length=255, blank=True)
    format = models.CharField(max_length=10, choices=Format)
    # Objects with `index`, `header`, `samples`, `target` and `custom_field_id`.
    columns = models.JSONField()
    default_type = models.CharField(max_length=10, choices=Contact.Type, default=Contact.Type.LEAD)
    # While one of these two is blank, a value that could be read both ways refuses its row.
    date_order = models.CharField(max_length=20, choices=DateOrder, blank=True)
    decimal_separator = models.CharField(max_length=10, choices=DecimalSeparator, blank=True)
    status = models.CharField(max_length=10, choices=Status, default=Status.PREVIEW)
    error_code = models.CharField(max_length=20, choices=ErrorCode, blank=True)
    row_count = models.PositiveIntegerField()
    created_count = models.PositiveIntegerField(default=0)
    matched_count = models.PositiveIntegerField(default=0)
    refused_count = models.PositiveIntegerField(default=0)
    # The attempts since the last committed batch.
    attempt_count = models.PositiveSmallIntegerField(default=0)
    updated_at = models.DateTimeField(auto_now=True)

    objects = ContactImportQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(fields=["status", "updated_at"])]

    @property
    def processed_count(self) -> int:
        return self.created_count + self.matched_count + self.refused_count


class PendingBatch(models.Model):
    """Rows that await import. The transaction that imports them deletes the batch."""

    contact_import = models.ForeignKey(ContactImport, models.CASCADE, related_name="batches")
    # Pairs of a row number and its cells.
    rows = models.JSONField()


class RefusedRow(models.Model):
    class Reason(models.TextChoices):
        NAME_REQUIRED = "name_required"
        ADDRESS_REQUIRED = "address_required"
        INVALID_EMAIL = "invalid_email"
        INVALID_PHONE = "invalid_phone"
        INVALID_TYPE = "invalid_type"
        INVALID_NUMBER = "invalid_number"
        AMBIGUOUS_NUMBER = "ambiguous_number"
        INVALID_DATE = "invalid_date"
        AMBIGUOUS_DATE = "ambiguous_date"
        UNKNOWN_OPTION = "unknown_option"
        TOO_LONG = "too_long"
        TOO_MANY_TAGS = "too_many_tags"
        EXTRA_CELLS = "extra_cells"

    contact_import = models.ForeignKey(
        ContactImport, models.CASCADE, related_name="refused_rows", db_index=False
    )
    # The row as a spreadsheet numbers it, or the card's number in a vCard file.
    row_number = models.PositiveIntegerField()
    name = models.CharField(max_length=100, blank=True)
    reason = models.CharField(max_length=20, choices=Reason)
    # Both are blank if the reason concerns the whole row.
    header = models.CharField(max_length=100, blank=True)
    value = models.CharField(max_length=100, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["contact_import", "row_number"], name="unique_refused_row"
            )
        ]
