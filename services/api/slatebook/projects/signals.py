from django.dispatch import Signal

# Sent inside the transaction with `project`, after it has been given to another contact.
project_contact_changed = Signal()
