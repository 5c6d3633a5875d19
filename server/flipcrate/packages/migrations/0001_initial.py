import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("inboxes", "0001_initial"),
        ("orders", "0001_initial"),
        ("places", "0001_initial"),
        ("sales", "0001_initial"),
        ("teams", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Package",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                (
                    "edited_fields",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=40),
                        default=list,
                        editable=False,
                        size=None,
                    ),
                ),
                (
                    "direction",
                    models.CharField(
                        choices=[("inbound", "Inbound"), ("outbound", "Outbound")],
                        default="inbound",
                        max_length=20,
                    ),
                ),
                ("carrier", models.CharField(blank=True, max_length=40)),
                ("tracking_number", models.CharField(blank=True, max_length=60)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("pending", "pending"),
                            ("in_transit", "in_transit"),
                            ("out_for_delivery", "out_for_delivery"),
                            ("delivered", "delivered"),
                            ("exception", "exception"),
                        ],
                        default="pending",
                        max_length=20,
                    ),
                ),
                ("eta", models.DateField(blank=True, null=True)),
                ("destination_text", models.CharField(blank=True, max_length=300)),
                ("is_store_pickup", models.BooleanField(default=False)),
                ("shipped_at", models.DateTimeField(blank=True, null=True)),
                ("last_event_at", models.DateTimeField(blank=True, null=True)),
                ("delivered_at", models.DateTimeField(blank=True, null=True)),
                ("is_manual", models.BooleanField(default=False)),
                (
                    "unlinked_order_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), default=list, size=None
                    ),
                ),
                ("last_polled_at", models.DateTimeField(blank=True, null=True)),
                ("polled_eta", models.DateField(blank=True, null=True)),
                ("last_poll_attempt_at", models.DateTimeField(blank=True, null=True)),
                ("is_tracking_unreachable", models.BooleanField(default=False)),
                (
                    "place",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        to="places.place",
                    ),
                ),
                (
                    "sale",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        to="sales.sale",
                    ),
                ),
                (
                    "team",
                    models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, to="teams.team"),
                ),
            ],
            options={
                "default_related_name": "packages",
            },
        ),
        migrations.CreateModel(
            name="PackageOrder",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "order_item_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), blank=True, default=list, size=None
                    ),
                ),
                ("is_manual", models.BooleanField(default=False)),
                (
                    "order",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="package_links",
                        to="orders.order",
                    ),
                ),
                (
                    "package",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="order_links",
                        to="packages.package",
                    ),
                ),
            ],
        ),
        migrations.AddField(
            model_name="package",
            name="orders",
            field=models.ManyToManyField(through="packages.PackageOrder", to="orders.order"),
        ),
        migrations.CreateModel(
            name="TrackingEvent",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("at", models.DateTimeField()),
                (
                    "code",
                    models.CharField(
                        choices=[
                            ("pending", "pending"),
                            ("in_transit", "in_transit"),
                            ("out_for_delivery", "out_for_delivery"),
                            ("delivered", "delivered"),
                            ("exception", "exception"),
                        ],
                        max_length=20,
                    ),
                ),
                ("description", models.TextField(blank=True)),
                ("location", models.TextField(blank=True)),
                (
                    "source",
                    models.CharField(
                        choices=[("email", "Email"), ("carrier", "Carrier"), ("user", "User")],
                        default="email",
                        max_length=20,
                    ),
                ),
                ("eta", models.DateField(blank=True, null=True)),
                ("destination_text", models.TextField(blank=True)),
                ("can_alert", models.BooleanField(default=False)),
                (
                    "package",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="events",
                        to="packages.package",
                    ),
                ),
                (
                    "source_email",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="tracking_events",
                        to="inboxes.sourceemail",
                    ),
                ),
                (
                    "source_order",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="tracking_events",
                        to="orders.order",
                    ),
                ),
            ],
            options={
                "abstract": False,
                "base_manager_name": "objects",
            },
        ),
        migrations.CreateModel(
            name="FormerTrackingNumber",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("tracking_number", models.CharField(max_length=60)),
                (
                    "team",
                    models.ForeignKey(
                        db_index=False, on_delete=django.db.models.deletion.CASCADE, to="teams.team"
                    ),
                ),
                (
                    "package",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        to="packages.package",
                    ),
                ),
            ],
            options={
                "default_related_name": "former_tracking_numbers",
                "constraints": [
                    models.UniqueConstraint(
                        fields=("team", "tracking_number"), name="unique_former_tracking_number"
                    )
                ],
            },
        ),
        migrations.AddConstraint(
            model_name="packageorder",
            constraint=models.UniqueConstraint(
                fields=("package", "order"), name="unique_package_order"
            ),
        ),
        migrations.AddIndex(
            model_name="package",
            index=models.Index(
                condition=models.Q(("status", "delivered"), _negated=True),
                fields=["last_poll_attempt_at"],
                name="undelivered_package",
            ),
        ),
        migrations.AddConstraint(
            model_name="package",
            constraint=models.UniqueConstraint(
                condition=models.Q(("tracking_number", ""), _negated=True),
                fields=("team", "tracking_number"),
                name="unique_tracking_number",
            ),
        ),
    ]
