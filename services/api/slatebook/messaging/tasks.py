from datetime import timedelta
from uuid import UUID

from celery import shared_task

from slatebook.core.tasks import schedule_periodic_task
from slatebook.messaging.delivery import attempt_delivery, filter_due_messages

MAX_ENQUEUE_BATCH_SIZE = 500


@shared_task
def deliver_message(message_id: str) -> None:
    attempt_delivery(UUID(message_id))


@shared_task
def enqueue_due_messages() -> None:
    """Enqueue automatic retries, and messages whose task was lost with Redis or a worker."""
    message_ids = filter_due_messages().order_by("next_attempt_at").values_list("id", flat=True)
    for message_id in message_ids[:MAX_ENQUEUE_BATCH_SIZE]:
        deliver_message.delay(str(message_id))


schedule_periodic_task(enqueue_due_messages, interval=timedelta(seconds=10))
