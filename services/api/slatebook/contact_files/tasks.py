from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.db.models import F
from django.utils import timezone

from slatebook.contact_files.batches import finish_import, import_next_batch
from slatebook.contact_files.models import ContactImport
from slatebook.core.tasks import enqueue_on_commit, schedule_periodic_task

STALL_TIMEOUT = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 5
RETENTION_PERIOD = timedelta(days=7)


@shared_task
def run_import(import_id: str) -> None:
    ContactImport.objects.filter(id=import_id).update(
        attempt_count=F("attempt_count") + 1, updated_at=timezone.now()
    )
    while import_next_batch(import_id):
        pass


@shared_task
@transaction.atomic
def resume_stalled_imports() -> None:
    stalled_imports = ContactImport.objects.select_for_update(skip_locked=True).filter(
        status=ContactImport.Status.RUNNING, updated_at__lt=timezone.now() - STALL_TIMEOUT
    )
    for contact_import in stalled_imports:
        if contact_import.attempt_count >= MAX_ATTEMPT_COUNT:
            finish_import(contact_import, error_code=ContactImport.ErrorCode.PROCESSING_FAILED)
        else:
            enqueue_on_commit(run_import, str(contact_import.id))


@shared_task
def delete_expired_imports() -> None:
    ContactImport.objects.filter(updated_at__lt=timezone.now() - RETENTION_PERIOD).exclude(
        status=ContactImport.Status.RUNNING
    ).delete()


schedule_periodic_task(resume_stalled_imports, interval=STALL_TIMEOUT)
schedule_periodic_task(delete_expired_imports, interval=timedelta(hours=1))
