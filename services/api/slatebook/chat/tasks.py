from datetime import timedelta
from uuid import UUID

from celery import shared_task

from slatebook.chat.notices import attempt_notice, filter_due_links
from slatebook.core.tasks import schedule_periodic_task

MAX_ENQUEUE_BATCH_SIZE = 500


@shared_task
def send_chat_notice(link_id: str) -> None:
    attempt_notice(UUID(link_id))


@shared_task
def enqueue_due_notices() -> None:
    """Enqueue deferred notices, retries, and notices whose task was lost with Redis or a worker."""
    link_ids = filter_due_links().order_by("notice_due_at").values_list("id", flat=True)
    for link_id in link_ids[:MAX_ENQUEUE_BATCH_SIZE]:
        send_chat_notice.delay(str(link_id))


schedule_periodic_task(enqueue_due_notices, interval=timedelta(seconds=30))
