from uuid import UUID

from django.db import transaction
from django.dispatch import Signal

# Sent with user_id after a commit that changed the user's role, sites or active flag, or ended
# any of their sessions.
access_changed = Signal()


def send_access_changed(user_id: UUID) -> None:
    transaction.on_commit(lambda: access_changed.send_robust(sender=None, user_id=user_id))
