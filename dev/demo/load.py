from django.db import transaction

from demo.studio import OWNER_EMAIL, create_demo_studio
from slatebook.accounts.models import User


@transaction.atomic
def load_demo_workspace() -> None:
    """Create the demo workspace unless its owner already exists."""
    if User.objects.filter(email=OWNER_EMAIL).exists():
        return
    create_demo_studio()
