from django.dispatch import Signal

# Sent inside the transaction with `appointment` and `actor`, once for each new appointment.
appointment_booked = Signal()
