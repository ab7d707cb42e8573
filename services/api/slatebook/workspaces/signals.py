from django.dispatch import Signal

# Sent inside the transaction with `member` and `successor`, who takes over the member's records.
member_removed = Signal()
