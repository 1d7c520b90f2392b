from django.db import models

from accounts.models import Site


class MessageSequence(models.Model):
    """The number of a site's latest socket message. It commits with the write that it reports."""

    site = models.OneToOneField(Site, on_delete=models.CASCADE, primary_key=True, related_name="+")
    last_number = models.PositiveBigIntegerField(default=0)
