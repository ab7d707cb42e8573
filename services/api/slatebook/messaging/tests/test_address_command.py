from uuid import uuid4

import pytest
from django.core.management import CommandError, call_command

from slatebook.messaging.addresses import get_workspace_address
from slatebook.messaging.tests.factories import SMS_NUMBER, assign_sms_number
from slatebook.workspaces.tests.factories import WorkspaceFactory


def run_command(workspace_id, *options):
    call_command("assign_messaging_addresses", str(workspace_id), *options)


def test_addresses_are_normalized_and_printed(workspace, capsys):
    run_command(workspace.id, "--sms=+44 7700 900000", "--email=Studio@In.Example.com")
    assert capsys.readouterr().out == "sms: +447700900000\nemail: studio@in.example.com\n"


def test_omitted_option_keeps_its_address(workspace):
    assign_sms_number(workspace)
    run_command(workspace.id, "--email=studio@in.example.com")
    assert get_workspace_address(workspace, "sms") == SMS_NUMBER


def test_empty_option_removes_its_address(workspace):
    assign_sms_number(workspace)
    run_command(workspace.id, "--sms=")
    assert get_workspace_address(workspace, "sms") == ""


def test_address_of_another_workspace_is_refused(workspace):
    assign_sms_number(WorkspaceFactory())
    with pytest.raises(CommandError, match="belongs to another workspace"):
        run_command(workspace.id, f"--sms={SMS_NUMBER}")


def test_invalid_address_changes_nothing(workspace):
    with pytest.raises(CommandError, match="not a valid address"):
        run_command(workspace.id, f"--sms={SMS_NUMBER}", "--email=studio")
    assert get_workspace_address(workspace, "sms") == ""


def test_unknown_workspace_is_refused(db):
    with pytest.raises(CommandError, match="No workspace"):
        run_command(uuid4())
