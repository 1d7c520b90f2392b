from accounts.models import Site
from realtime.publisher import publish_records_changed
from shipping.recompute.assets import recompute_assets
from shipping.recompute.docks import recompute_docks
from shipping.recompute.loads import recompute_loads
from shipping.recompute.scope import RecomputeScope
from shipping.recompute.shipments import recompute_shipments
from shipping.recompute.summaries import recompute_summaries


def recompute_state(site: Site, scope: RecomputeScope) -> None:
    """Brings the derived state in scope up to date. The caller holds the site's lock."""
    if scope.record_shipment_ids:
        assignments = recompute_shipments(site, scope)
        recompute_docks(site, scope, assignments)
    if scope.record_asset_ids:
        recompute_assets(site, scope)
    if scope.replay_asset_ids or scope.replay_lookup_keys:
        recompute_loads(site, scope)
    shipment_ids = recompute_summaries(site, scope) if scope.summary_times else []
    publish_records_changed(site.id, shipment_ids=shipment_ids, asset_ids=scope.replay_asset_ids)
