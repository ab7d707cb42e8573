from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import IntegrityError, transaction
from rest_framework.exceptions import ValidationError

from slatebook.core.serializers import LowercaseEmailField
from slatebook.messaging.addresses import assign_address, get_workspace_address
from slatebook.messaging.models import Message
from slatebook.messaging.webhooks import InternationalPhoneField
from slatebook.workspaces.models import Workspace

ADDRESS_FIELDS = {
    Message.Channel.SMS: InternationalPhoneField(allow_blank=True),
    Message.Channel.EMAIL: LowercaseEmailField(allow_blank=True),
}


class Command(BaseCommand):
    help = "Assign a workspace its SMS number and inbound e-mail address, and print both."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("workspace_id", type=UUID)
        parser.add_argument("--sms", help='A number in E.164, or "" to remove the number.')
        parser.add_argument("--email", help='An address, or "" to remove the address.')

    @transaction.atomic
    def handle(self, *args: Any, workspace_id: UUID, **options: Any) -> None:
        workspace = Workspace.objects.filter(id=workspace_id).first()
        if workspace is None:
            raise CommandError(f"No workspace has id={workspace_id}.")
        for channel in ADDRESS_FIELDS:
            if options[channel] is not None:
                self.assign_option(workspace, channel, options[channel])
        for channel in ADDRESS_FIELDS:
            self.stdout.write(f"{channel}: {get_workspace_address(workspace, channel) or 'none'}")

    def assign_option(self, workspace: Workspace, channel: Message.Channel, text: str) -> None:
        try:
            assign_address(workspace, channel, ADDRESS_FIELDS[channel].run_validation(text))
        except ValidationError as error:
            raise CommandError(f"--{channel}={text} is not a valid address.") from error
        except IntegrityError as error:
            raise CommandError(f"--{channel}={text} belongs to another workspace.") from error
