"""Signals that let other apps react to contacts. Each is sent inside the write's transaction."""

from django.dispatch import Signal

# With `activity`.
activity_recorded = Signal()
# With `contact` and `actor` (a member or None). Not sent for imports.
contact_created = Signal()
# With `contact`, when a non-empty e-mail address or phone number is replaced or cleared.
contact_address_replaced = Signal()
# With `contact` and `actor`.
contact_deleted = Signal()
# With `contact` and `actor`. A receiver may return the appointments that it could not restore.
contact_restored = Signal()
