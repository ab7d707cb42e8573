import re
from datetime import timedelta

import pytest
from django.utils import timezone

from slatebook.contacts.models import Contact
from slatebook.media.playback import build_poster_url
from slatebook.media.tests.factories import create_ready_asset
from slatebook.message_templates.tests.factories import create_approved_template
from slatebook.messaging.addresses import assign_address
from slatebook.messaging.emails import get_reply_address
from slatebook.messaging.services import receive_message
from slatebook.messaging.tests.api import send_message
from slatebook.messaging.tests.factories import create_outbound_message, create_owned_conversation
from slatebook.messaging.video_links import get_or_create_video_url


@pytest.fixture
def asset(owner):
    return create_ready_asset(owner)


def find_video_url(text):
    return re.search(r"http://testserver/v/\w+", text)[0]


def test_body_stays_text_in_both_parts(owner_client, conversation, mailoutbox):
    send_message(owner_client, conversation, channel="email", body="<b>Tom & Jo</b>\nשלום 🎬")
    [email] = mailoutbox
    assert email.body.strip() == "<b>Tom & Jo</b>\nשלום 🎬"
    assert "&lt;b&gt;Tom &amp; Jo&lt;/b&gt;<br>שלום 🎬" in email.alternatives[0].content


def test_subject_stays_on_one_line(owner_client, conversation, mailoutbox):
    send_message(owner_client, conversation, channel="email", subject="Your\nfilm", body="Hello")
    assert mailoutbox[0].subject == "Your film"


@pytest.mark.parametrize("inbound_subject", ["Storyboard", "Re: Storyboard"])
def test_default_subject_continues_the_thread(owner_client, conversation, contact, inbound_subject):
    receive_message(
        contact=contact, channel="email", subject=inbound_subject, body="", idempotency_key="key-1"
    )
    message = send_message(owner_client, conversation, channel="email", body="Hello")
    assert message.subject == "Re: Storyboard"


def test_reply_to_is_the_inbound_address(workspace, owner_client, conversation, mailoutbox):
    assign_address(workspace, "email", "northlight@in.example.com")
    send_message(owner_client, conversation, channel="email", body="Hello")
    assert mailoutbox[0].reply_to == ["northlight@in.example.com"]


def test_reply_to_falls_back_to_the_sender(owner, owner_client, conversation, mailoutbox):
    send_message(owner_client, conversation, channel="email", body="Hello")
    assert mailoutbox[0].reply_to == [owner.email]


def test_automated_email_to_an_unowned_contact_replies_to_the_workspace_owner(owner):
    contact = create_owned_conversation(owner).contact
    Contact.objects.filter(id=contact.id).update(owner=None)
    assert get_reply_address(create_outbound_message(contact, channel="email")) == owner.email


def test_email_links_the_video_in_both_parts(owner, owner_client, conversation, asset, mailoutbox):
    template = create_approved_template(owner, channel="email", media_asset=asset)
    send_message(owner_client, conversation, templateId=template.id)
    [email] = mailoutbox
    assert f'href="{find_video_url(email.body)}"' in email.alternatives[0].content


def test_sms_links_the_video(owner, owner_client, conversation, asset, sms_gateway, client):
    template = create_approved_template(owner, channel="sms", media_asset=asset)
    send_message(owner_client, conversation, templateId=template.id)
    assert asset.playback_key in client.get(find_video_url(sms_gateway.payloads[0]["body"])).text


def test_video_link_signs_a_fresh_url_a_year_later(contact, asset, client, time_machine):
    url = get_or_create_video_url(contact=contact, asset=asset)
    time_machine.move_to(timezone.now() + timedelta(days=365), tick=False)
    assert client.get(f"{url}/poster")["Location"] == build_poster_url(asset)


def test_video_link_of_a_deleted_contact_is_not_found(contact, asset, client):
    url = get_or_create_video_url(contact=contact, asset=asset)
    Contact.objects.filter(id=contact.id).update(deleted_at=timezone.now())
    assert client.get(url).status_code == 404
