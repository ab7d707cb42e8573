"""The checks that a template passes before it is saved or approved."""

from slatebook.core.errors import raise_field_error
from slatebook.media.models import MediaAsset
from slatebook.message_templates.models import Template
from slatebook.message_templates.variables import (
    PLACEHOLDER_PATTERN,
    Variable,
    list_variable_names,
)

MAX_BODY_LENGTHS = {
    Template.Channel.CHAT.value: 1024,
    Template.Channel.SMS.value: 1600,
    Template.Channel.EMAIL.value: 10_000,
}


def check_template(template: Template) -> None:
    check_body(template.body, channel=template.channel)
    if template.media_asset and template.media_asset.status != MediaAsset.Status.READY:
        raise_field_error(
            "media_asset_id",
            code="media_not_ready",
            message=f"The asset has status={template.media_asset.status}.",
        )


def check_body(body: str, *, channel: str) -> None:
    max_length = MAX_BODY_LENGTHS[channel]
    if len(body) > max_length:
        raise_field_error(
            "body",
            code="max_length",
            message=f"body is limited to {max_length} characters for channel={channel}.",
        )
    literal_text = PLACEHOLDER_PATTERN.sub("", body)
    if "{" in literal_text or "}" in literal_text:
        raise_field_error(
            "body", code="unbalanced_braces", message="A brace is not part of a {{variable}}."
        )
    for name in list_variable_names(body):
        if name not in Variable.values:
            raise_field_error(
                "body", code="unknown_variable", message="{{" + name + "}} is not a variable."
            )
