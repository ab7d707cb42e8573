from django.dispatch import Signal

# Sent inside the transaction with `contact`, `opportunity` and `is_new_contact`.
# A repeated submission does not send it again.
form_submitted = Signal()
