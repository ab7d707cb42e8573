import logging
import re

# The token of a chat link or a video link, and the signature of a media URL.
SECRET_PATTERN = re.compile(r"(?:(?<=/chat/)|(?<=/v/))[0-9a-f]+\b|(?<=signature=)[\w-]+")


def redact_url_secrets(record: logging.LogRecord) -> bool:
    """A filter for loggers that take the request's path or URL as an argument."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            SECRET_PATTERN.sub("[token]", value) if isinstance(value, str) else value
            for value in record.args
        )
    return True
