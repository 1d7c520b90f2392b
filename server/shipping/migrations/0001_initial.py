import uuid

import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.db.models.deletion
from django.conf import settings
from django.contrib.postgres.operations import BtreeGinExtension, TrigramExtension
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        BtreeGinExtension(),
        TrigramExtension(),
        migrations.CreateModel(
            name="Asset",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("wms_id", models.TextField()),
                ("marker_code", models.TextField()),
                ("normalized_marker_code", models.TextField()),
                ("marker_released_at", models.DateTimeField(null=True)),
                ("sku", models.TextField(default="")),
                ("quantity", models.PositiveIntegerField(default=0)),
                ("weight_kg", models.FloatField(null=True)),
                ("dims", models.JSONField(null=True)),
                ("wms_location", models.TextField(default="")),
                (
                    "movement_status",
                    models.TextField(
                        choices=[
                            ("received", "Received"),
                            ("stored", "Stored"),
                            ("staged", "Staged"),
                            ("loaded", "Loaded"),
                            ("dispatched", "Dispatched"),
                            ("delivered", "Delivered"),
                        ],
                        default="received",
                    ),
                ),
                ("location", models.TextField(default="")),
                ("open_report_count", models.PositiveIntegerField(default=0)),
                ("search_text", models.TextField(default="")),
                ("updated_at", models.DateTimeField()),
                (
                    "site",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="accounts.site",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="AssetEvent",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "source",
                    models.TextField(
                        choices=[("vision", "Vision"), ("wms", "Wms"), ("user", "User")]
                    ),
                ),
                ("external_id", models.TextField()),
                ("is_derived", models.BooleanField(default=False)),
                (
                    "type",
                    models.TextField(
                        choices=[
                            ("received", "Received"),
                            ("moved", "Moved"),
                            ("staged", "Staged"),
                            ("loaded", "Loaded"),
                            ("unloaded", "Unloaded"),
                            ("dispatched", "Dispatched"),
                            ("damage_reported", "Damage Reported"),
                            ("status_changed", "Status Changed"),
                        ]
                    ),
                ),
                (
                    "status",
                    models.TextField(
                        choices=[
                            ("received", "Received"),
                            ("stored", "Stored"),
                            ("staged", "Staged"),
                            ("loaded", "Loaded"),
                            ("dispatched", "Dispatched"),
                            ("delivered", "Delivered"),
                        ],
                        null=True,
                    ),
                ),
                ("at", models.DateTimeField()),
                ("location", models.TextField(default="")),
                ("dock", models.TextField(null=True)),
                ("dock_key", models.TextField(default="")),
                ("wms_id", models.TextField(default="")),
                ("marker_code", models.TextField(default="")),
                ("lookup_key", models.TextField(default="")),
                (
                    "asset",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="events",
                        to="shipping.asset",
                    ),
                ),
                (
                    "site",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="accounts.site",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="LoadEvidence",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("source", models.TextField(choices=[("wms", "Wms"), ("vision", "Vision")])),
                ("external_id", models.TextField()),
                ("kind", models.TextField(choices=[("video", "Video"), ("image", "Image")])),
                ("dock", models.TextField()),
                ("captured_at", models.DateTimeField()),
                ("received_at", models.DateTimeField(auto_now_add=True)),
                ("external_event_id", models.TextField(default="")),
                ("wms_shipment_id", models.TextField(default="")),
                ("file", models.FileField(max_length=200, upload_to="")),
                ("size_bytes", models.PositiveBigIntegerField()),
                ("sha256", models.CharField(max_length=64)),
                ("thumbnail", models.FileField(blank=True, max_length=200, upload_to="")),
                ("playable_file", models.FileField(blank=True, max_length=200, upload_to="")),
                ("duration_sec", models.FloatField(null=True)),
                ("processed_at", models.DateTimeField(null=True)),
                (
                    "asset",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="shipping.asset",
                    ),
                ),
                (
                    "event",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="evidence",
                        to="shipping.assetevent",
                    ),
                ),
                (
                    "site",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="accounts.site",
                    ),
                ),
            ],
        ),
        migrations.AddField(
            model_name="assetevent",
            name="frame",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="shipping.loadevidence",
            ),
        ),
        migrations.CreateModel(
            name="Shipment",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("wms_shipment_id", models.TextField()),
                ("number", models.TextField()),
                ("destination", models.TextField()),
                ("truck_plate", models.TextField(null=True)),
                ("carrier", models.TextField(null=True)),
                ("order_reference", models.TextField(null=True)),
                ("seal_number", models.TextField(null=True)),
                (
                    "status",
                    models.TextField(
                        choices=[
                            ("planned", "Planned"),
                            ("picking", "Picking"),
                            ("loading", "Loading"),
                            ("loaded", "Loaded"),
                            ("dispatched", "Dispatched"),
                            ("delivered", "Delivered"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="planned",
                    ),
                ),
                ("status_history", models.JSONField(default=list)),
                ("closed_at", models.DateTimeField(null=True)),
                ("shipping_date", models.DateField()),
                ("reported_asset_count", models.PositiveIntegerField(default=0)),
                ("expected_asset_count", models.PositiveIntegerField(default=0)),
                ("loaded_asset_count", models.PositiveIntegerField(default=0)),
                ("truck_id", models.UUIDField(db_index=True)),
                ("dock", models.TextField(null=True)),
                ("dock_sort_key", models.TextField(default="")),
                ("dock_started_at", models.DateTimeField(null=True)),
                ("is_at_dock", models.BooleanField(default=False)),
                ("has_discrepancy", models.BooleanField(default=False)),
                ("has_evidence", models.BooleanField(default=False)),
                ("search_text", models.TextField(default="")),
                ("plate_key", models.TextField(default="")),
                (
                    "asset_keys",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(), default=list, size=None
                    ),
                ),
                ("updated_at", models.DateTimeField()),
                (
                    "site",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="accounts.site",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="ManifestEntry",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("started_at", models.DateTimeField()),
                ("ended_at", models.DateTimeField(null=True)),
                ("load_periods", models.JSONField(default=list)),
                ("dispatched_data", models.JSONField(null=True)),
                ("dispatched_outcome", models.JSONField(null=True)),
                (
                    "asset",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="manifest_entries",
                        to="shipping.asset",
                    ),
                ),
                (
                    "load_event",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="shipping.assetevent",
                    ),
                ),
                (
                    "site",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="accounts.site",
                    ),
                ),
                (
                    "shipment",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="manifest_entries",
                        to="shipping.shipment",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.AddField(
            model_name="loadevidence",
            name="shipment",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="evidence",
                to="shipping.shipment",
            ),
        ),
        migrations.CreateModel(
            name="LoadDiscrepancy",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "type",
                    models.TextField(
                        choices=[
                            ("wrong_truck", "Wrong Truck"),
                            ("unknown_marker", "Unknown Marker"),
                            ("damaged", "Damaged"),
                            ("missing", "Missing"),
                            ("dock_not_assigned", "Dock Not Assigned"),
                        ]
                    ),
                ),
                ("is_aboard", models.BooleanField()),
                ("is_dismissed", models.BooleanField(default=False)),
                (
                    "event",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="shipping.assetevent",
                    ),
                ),
                (
                    "site",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.site",
                    ),
                ),
                (
                    "listing_shipment",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="shipping.shipment",
                    ),
                ),
                (
                    "shipment",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="discrepancies",
                        to="shipping.shipment",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="DockCommand",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("at", models.DateTimeField()),
                ("dock", models.TextField()),
                ("started_at", models.DateTimeField(null=True)),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "shipment",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="dock_commands",
                        to="shipping.shipment",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="DockAssignment",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("sequence_index", models.PositiveIntegerField()),
                ("dock", models.TextField()),
                ("dock_key", models.TextField()),
                ("plate_key", models.TextField()),
                ("started_at", models.DateTimeField()),
                ("released_at", models.DateTimeField(null=True)),
                ("is_released_by_dispatch", models.BooleanField(default=False)),
                ("truck_id", models.UUIDField(db_index=True)),
                ("effective_from", models.DateTimeField()),
                ("ended_at", models.DateTimeField(null=True)),
                ("truck_departed_at", models.DateTimeField(null=True)),
                (
                    "site",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="accounts.site",
                    ),
                ),
                (
                    "shipment",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="dock_assignments",
                        to="shipping.shipment",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Dismissal",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "type",
                    models.TextField(
                        choices=[
                            ("wrong_truck", "Wrong Truck"),
                            ("unknown_marker", "Unknown Marker"),
                            ("damaged", "Damaged"),
                            ("missing", "Missing"),
                            ("dock_not_assigned", "Dock Not Assigned"),
                        ]
                    ),
                ),
                ("is_aboard", models.BooleanField()),
                ("note", models.TextField()),
                ("dismissed_at", models.DateTimeField(auto_now_add=True)),
                (
                    "event",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="shipping.assetevent",
                    ),
                ),
                (
                    "site",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.site",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "listing_shipment",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="shipping.shipment",
                    ),
                ),
                (
                    "shipment",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="dismissals",
                        to="shipping.shipment",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.AddField(
            model_name="assetevent",
            name="shipment",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="shipping.shipment",
            ),
        ),
        migrations.AddField(
            model_name="asset",
            name="shipment",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="shipping.shipment",
            ),
        ),
        migrations.CreateModel(
            name="ShipmentRecord",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("at", models.DateTimeField()),
                ("content", models.JSONField()),
                ("manifest_hash", models.CharField(max_length=64)),
                ("content_hash", models.CharField(max_length=64)),
                (
                    "shipment",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="records",
                        to="shipping.shipment",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="AssetRecord",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("at", models.DateTimeField()),
                ("content", models.JSONField()),
                ("content_hash", models.CharField(max_length=64)),
                (
                    "asset",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="shipping.asset",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="ManifestItem",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("manifest_hash", models.CharField(max_length=64)),
                ("content", models.JSONField()),
                (
                    "asset",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="shipping.asset",
                    ),
                ),
                (
                    "shipment",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="shipping.shipment",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="FeedStatus",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("source", models.TextField(choices=[("wms", "Wms"), ("vision", "Vision")])),
                ("dock", models.TextField(null=True)),
                ("dock_key", models.TextField(default="")),
                ("is_streaming", models.BooleanField(default=False)),
                ("last_seen_at", models.DateTimeField()),
                (
                    "site",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="accounts.site",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("site", "source", "dock_key"), name="feed_status_feed"
                    )
                ],
            },
        ),
        migrations.AddIndex(
            model_name="shipment",
            index=models.Index(fields=["updated_at", "id"], name="shipment_updated"),
        ),
        migrations.AddIndex(
            model_name="shipment",
            index=models.Index(fields=["site", "updated_at", "id"], name="shipment_site_updated"),
        ),
        migrations.AddIndex(
            model_name="shipment",
            index=models.Index(
                fields=["site", "status", "updated_at", "id"], name="shipment_status"
            ),
        ),
        migrations.AddIndex(
            model_name="shipment",
            index=models.Index(fields=["site", "shipping_date"], name="shipment_date"),
        ),
        migrations.AddIndex(
            model_name="shipment",
            index=models.Index(
                condition=models.Q(("closed_at", None)), fields=["site", "id"], name="shipment_open"
            ),
        ),
        migrations.AddIndex(
            model_name="shipment",
            index=models.Index(
                condition=models.Q(("is_at_dock", True)), fields=["site"], name="shipment_at_dock"
            ),
        ),
        migrations.AddIndex(
            model_name="shipment",
            index=django.contrib.postgres.indexes.GinIndex(
                fastupdate=False,
                fields=["site", "search_text", "plate_key", "asset_keys"],
                name="shipment_search",
                opclasses=["uuid_ops", "gin_trgm_ops", "gin_trgm_ops", "array_ops"],
            ),
        ),
        migrations.AddConstraint(
            model_name="shipment",
            constraint=models.UniqueConstraint(
                fields=("site", "wms_shipment_id"), name="shipment_wms_id"
            ),
        ),
        migrations.AddIndex(
            model_name="loadevidence",
            index=models.Index(
                condition=models.Q(("event", None), ("shipment", None)),
                fields=["site"],
                name="evidence_pending",
            ),
        ),
        migrations.AddIndex(
            model_name="loadevidence",
            index=models.Index(
                condition=models.Q(("processed_at", None)),
                fields=["received_at"],
                name="evidence_unprocessed",
            ),
        ),
        migrations.AddConstraint(
            model_name="loadevidence",
            constraint=models.UniqueConstraint(
                fields=("external_id", "site", "source"), name="evidence_external_id"
            ),
        ),
        migrations.AddIndex(
            model_name="dockassignment",
            index=models.Index(fields=["site", "dock_key", "ended_at"], name="assignment_dock"),
        ),
        migrations.AddIndex(
            model_name="dockassignment",
            index=models.Index(fields=["site", "truck_departed_at"], name="assignment_departed"),
        ),
        migrations.AddIndex(
            model_name="assetevent",
            index=models.Index(fields=["asset", "at"], name="event_asset"),
        ),
        migrations.AddIndex(
            model_name="assetevent",
            index=models.Index(fields=["lookup_key"], name="event_lookup_key"),
        ),
        migrations.AddIndex(
            model_name="assetevent",
            index=models.Index(
                condition=models.Q(("dock_key", ""), _negated=True),
                fields=["site", "dock_key", "at"],
                name="event_dock",
            ),
        ),
        migrations.AddConstraint(
            model_name="assetevent",
            constraint=models.UniqueConstraint(
                fields=("external_id", "site", "source", "is_derived"), name="event_external_id"
            ),
        ),
        migrations.AddIndex(
            model_name="asset",
            index=models.Index(fields=["normalized_marker_code"], name="asset_marker"),
        ),
        migrations.AddIndex(
            model_name="asset",
            index=models.Index(fields=["updated_at", "id"], name="asset_updated"),
        ),
        migrations.AddIndex(
            model_name="asset",
            index=models.Index(fields=["site", "updated_at", "id"], name="asset_site_updated"),
        ),
        migrations.AddIndex(
            model_name="asset",
            index=django.contrib.postgres.indexes.GinIndex(
                fields=["search_text"], name="asset_search", opclasses=["gin_trgm_ops"]
            ),
        ),
        migrations.AddConstraint(
            model_name="asset",
            constraint=models.UniqueConstraint(fields=("wms_id", "site"), name="asset_wms_id"),
        ),
        migrations.AddConstraint(
            model_name="shipmentrecord",
            constraint=models.UniqueConstraint(
                fields=("shipment", "content_hash"), name="shipment_record_hash"
            ),
        ),
    ]
