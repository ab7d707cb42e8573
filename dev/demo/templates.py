from demo.studio import DemoStudio
from demo.videos import create_demo_video
from slatebook.message_templates.services import create_template, reject_template


def create_demo_templates(studio: DemoStudio) -> None:
    owner = studio.owner
    create_template(
        actor=owner,
        channel="chat",
        name="Wedding showreel",
        body="Hi {{first_name}}, here’s our wedding showreel. "
        "We can’t wait to film your day on {{shoot_date}}.",
        media_asset=create_demo_video(owner, "sunset"),
        approve=True,
    )
    create_template(
        actor=owner,
        channel="chat",
        name="First cut is ready",
        body="Hi {{first_name}}, your first cut of {{project_title}} is ready. "
        "Have a watch and tell us what you think.",
        media_asset=create_demo_video(owner, "ocean"),
        approve=True,
    )
    create_template(
        actor=owner,
        channel="chat",
        name="Summer offer",
        body="Hi {{first_name}}, book a summer shoot with {{business_name}} this month "
        "and we’ll add drone footage for free.",
        media_asset=create_demo_video(owner, "meadow"),
    )
    create_template(
        actor=owner,
        channel="email",
        name="Follow-up after a call",
        body="Hi {{first_name}},\n\nI gave you a call today about your film. Reply with a time "
        "that suits you and we can talk through dates, ideas and prices.\n\n"
        "Best wishes,\n{{sender_name}}",
        approve=True,
    )
    create_template(
        actor=owner,
        channel="sms",
        name="Appointment reminder",
        body="Hi {{first_name}}, {{business_name}} here. See you on {{appointment_time}}. "
        "Reply if you need to move it.",
        approve=True,
    )
    last_chance = create_template(
        actor=owner,
        channel="chat",
        name="Last chance to book",
        body="{{first_name}}, our diary is almost full! Book today or miss out.",
    )
    reject_template(template=last_chance, reason="Too pushy for us. Offer two free dates instead.")
