import uuid
from decimal import Decimal

import django.contrib.postgres.fields
import django.core.validators
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("inboxes", "0001_initial"),
        ("places", "0001_initial"),
        ("teams", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Order",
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
                ("retailer", models.CharField(max_length=120)),
                ("order_number", models.CharField(blank=True, max_length=80)),
                ("account_email", models.CharField(blank=True, max_length=254)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("confirmed", "Confirmed"),
                            ("shipped", "Shipped"),
                            ("delivered", "Delivered"),
                            ("canceled", "Canceled"),
                        ],
                        default="confirmed",
                        max_length=20,
                    ),
                ),
                ("ordered_at", models.DateTimeField()),
                ("shipped_at", models.DateTimeField(blank=True, null=True)),
                ("delivered_at", models.DateTimeField(blank=True, null=True)),
                ("canceled_at", models.DateTimeField(blank=True, null=True)),
                (
                    "total",
                    models.DecimalField(
                        blank=True,
                        decimal_places=2,
                        max_digits=12,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                ("currency", models.CharField(max_length=3)),
                (
                    "tax",
                    models.DecimalField(
                        blank=True,
                        decimal_places=2,
                        max_digits=12,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "shipping",
                    models.DecimalField(
                        blank=True,
                        decimal_places=2,
                        max_digits=12,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "discount",
                    models.DecimalField(
                        blank=True,
                        decimal_places=2,
                        max_digits=12,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "gift_card",
                    models.DecimalField(
                        blank=True,
                        decimal_places=2,
                        max_digits=12,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                ("ship_to_text", models.CharField(blank=True, max_length=300)),
                ("is_store_pickup", models.BooleanField(default=False)),
                ("needs_review", models.BooleanField(default=False)),
                (
                    "review_reasons",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                (
                                    "amounts",
                                    "We couldn’t read every item and amount. Check them against the email.",
                                ),
                                (
                                    "no_confirmation",
                                    "We haven’t found the confirmation email, so items or the total may be missing.",
                                ),
                                ("cancellation", "We couldn’t tell which items were canceled."),
                                ("delivery", "A package arrived, but we couldn’t tell which one."),
                                (
                                    "sold_items",
                                    "Some items were already sold or returned, so they stay in inventory.",
                                ),
                            ],
                            max_length=20,
                        ),
                        default=list,
                        size=None,
                    ),
                ),
                ("has_new_cancellation", models.BooleanField(default=False)),
                ("is_personal", models.BooleanField(default=False)),
                ("is_manual", models.BooleanField(default=False)),
                ("has_unshipped_units", models.BooleanField(default=False)),
                ("has_ambiguous_delivery", models.BooleanField(default=False)),
                ("alerted_cancellation_count", models.PositiveIntegerField(default=0)),
                ("cancellations_undone_until", models.DateTimeField(blank=True, null=True)),
                ("deleted_lines", models.JSONField(default=list)),
                (
                    "deleted_package_email_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), default=list, size=None
                    ),
                ),
                (
                    "inbox",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        to="inboxes.inbox",
                    ),
                ),
                (
                    "ship_to_place",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        to="places.place",
                    ),
                ),
                (
                    "team",
                    models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, to="teams.team"),
                ),
            ],
            options={
                "default_related_name": "orders",
            },
        ),
        migrations.CreateModel(
            name="OrderEmail",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("order_key", models.CharField(blank=True, max_length=200)),
                (
                    "order",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="email_links",
                        to="orders.order",
                    ),
                ),
                (
                    "source_email",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="order_links",
                        to="inboxes.sourceemail",
                    ),
                ),
            ],
        ),
        migrations.AddField(
            model_name="order",
            name="source_emails",
            field=models.ManyToManyField(through="orders.OrderEmail", to="inboxes.sourceemail"),
        ),
        migrations.CreateModel(
            name="OrderItem",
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
                ("line_index", models.PositiveIntegerField(default=0)),
                ("title", models.CharField(max_length=300)),
                ("variant", models.CharField(blank=True, max_length=120)),
                ("sku", models.CharField(blank=True, max_length=80)),
                ("quantity", models.PositiveIntegerField()),
                ("canceled_quantity", models.PositiveIntegerField(default=0)),
                (
                    "unit_price",
                    models.DecimalField(
                        blank=True,
                        decimal_places=2,
                        max_digits=12,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                ("source_line", models.JSONField(default=dict)),
                (
                    "lot_policy",
                    models.CharField(
                        choices=[
                            ("automatic", "Automatic"),
                            ("always", "Always"),
                            ("never", "Never"),
                        ],
                        default="automatic",
                        max_length=20,
                    ),
                ),
                (
                    "order",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="items",
                        to="orders.order",
                    ),
                ),
                (
                    "team",
                    models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, to="teams.team"),
                ),
            ],
            options={
                "default_related_name": "order_items",
            },
        ),
        migrations.CreateModel(
            name="OrderKey",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("value", models.CharField(max_length=200)),
                ("is_deleted", models.BooleanField(default=False)),
                ("detached_lots", models.JSONField(default=dict)),
                (
                    "order",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="keys",
                        to="orders.order",
                    ),
                ),
                (
                    "team",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="order_keys",
                        to="teams.team",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="RetailerRule",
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
                ("retailer", models.CharField(max_length=120)),
                (
                    "team",
                    models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, to="teams.team"),
                ),
            ],
            options={
                "default_related_name": "retailer_rules",
            },
        ),
        migrations.AddIndex(
            model_name="orderemail",
            index=models.Index(
                condition=models.Q(("order", None)),
                fields=["order_key"],
                name="unmatched_order_email",
            ),
        ),
        migrations.AddConstraint(
            model_name="orderemail",
            constraint=models.UniqueConstraint(
                fields=("order", "source_email"), name="unique_order_email"
            ),
        ),
        migrations.AddConstraint(
            model_name="orderkey",
            constraint=models.UniqueConstraint(fields=("team", "value"), name="unique_order_key"),
        ),
    ]
