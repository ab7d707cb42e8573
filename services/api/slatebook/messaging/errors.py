from slatebook.messaging.models import Message


class DeliveryError(Exception):
    """A transport did not take a message. `code` holds no address or text, so it can be logged."""

    def __init__(self, code: Message.Error) -> None:
        super().__init__(code.value)
        self.code = code

    @property
    def is_transient(self) -> bool:
        return self.code == Message.Error.TRANSPORT_UNAVAILABLE
