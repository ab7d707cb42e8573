from datetime import timedelta

from celery import shared_task

from slatebook.core.tasks import schedule_periodic_task
from slatebook.media.processing import list_claimable_assets, process_asset
from slatebook.media.services import delete_unused_assets

PROCESSING_TIME_LIMIT_SECONDS = 2 * 60 * 60


@shared_task(time_limit=PROCESSING_TIME_LIMIT_SECONDS)
def process_media_asset(asset_id: str) -> None:
    process_asset(asset_id)


@shared_task
def enqueue_unprocessed_assets() -> None:
    """Recover the tasks that Redis lost and those whose worker stopped."""
    for asset_id in list_claimable_assets().values_list("id", flat=True):
        process_media_asset.delay(str(asset_id))


@shared_task
def clean_up_media() -> None:
    delete_unused_assets()


schedule_periodic_task(enqueue_unprocessed_assets, interval=timedelta(minutes=1))
schedule_periodic_task(clean_up_media, interval=timedelta(hours=1))
