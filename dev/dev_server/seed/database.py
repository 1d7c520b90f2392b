from datetime import datetime

from django.db import transaction
from django.utils import timezone

from accounts.models import Site
from dev_server.seed.accounts import seed_accounts
from dev_server.seed.damage_reports import seed_damage_reports
from dev_server.seed.feed_messages import store_messages
from dev_server.seed.shipment_feeds import build_delivered_feeds, build_recent_feeds
from dev_server.sites import AUCKLAND, ROTTERDAM, SampleSite


@transaction.atomic
def seed_database() -> None:
    now = timezone.now().replace(microsecond=0)
    seed_accounts()
    # Rotterdam's fourth recent shipment, the loaded one, is then SH-1042.
    seed_shipments(ROTTERDAM, delivered_numbers=range(1001, 1039), now=now)
    seed_shipments(AUCKLAND, delivered_numbers=range(2001, 2005), now=now)
    seed_damage_reports(Site.objects.get(name=ROTTERDAM.name), now)


def seed_shipments(sample_site: SampleSite, delivered_numbers: range, now: datetime) -> None:
    feeds = [
        *build_delivered_feeds(sample_site, delivered_numbers, now),
        *build_recent_feeds(sample_site, delivered_numbers.stop, now),
    ]
    messages = [message for feed in feeds for message in feed.messages]
    store_messages(Site.objects.get(name=sample_site.name), messages)
