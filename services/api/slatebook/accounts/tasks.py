from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from slatebook.accounts.models import PasskeyChallenge, RefreshToken, Session, SignInCode
from slatebook.accounts.sign_in_codes import THROTTLE_WINDOW
from slatebook.core.tasks import schedule_periodic_task


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(created_at__lt=now - THROTTLE_WINDOW).delete()
    PasskeyChallenge.objects.filter(expires_at__lt=now).delete()
    RefreshToken.objects.filter(expires_at__lt=now).delete()
    Session.objects.filter(refresh_tokens=None).delete()


schedule_periodic_task(delete_expired_credentials, interval=timedelta(hours=1))
