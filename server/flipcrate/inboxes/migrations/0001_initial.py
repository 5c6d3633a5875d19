import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import flipcrate.inboxes.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("teams", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Inbox",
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
                    "provider",
                    models.CharField(
                        choices=[
                            ("gmail", "Gmail"),
                            ("outlook", "Outlook"),
                            ("yahoo", "Yahoo"),
                            ("imap", "IMAP"),
                        ],
                        max_length=20,
                    ),
                ),
                ("address", models.CharField(max_length=254)),
                ("imap_host", models.CharField(blank=True, max_length=253)),
                ("imap_port", models.PositiveIntegerField(blank=True, null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("connecting", "Connecting"),
                            ("active", "Active"),
                            ("paused", "Paused"),
                            ("error", "Error"),
                            ("revoked", "Revoked"),
                        ],
                        default="connecting",
                        max_length=20,
                    ),
                ),
                ("last_scan_at", models.DateTimeField(blank=True, null=True)),
                ("last_error", models.TextField(blank=True)),
                ("cursor", models.TextField(blank=True)),
                (
                    "scanned_since",
                    models.DateTimeField(default=flipcrate.inboxes.models.get_first_scan_start),
                ),
                ("is_scanning", models.BooleanField(default=False)),
                ("scan_read_count", models.PositiveIntegerField(default=0)),
                ("scan_total_count", models.PositiveIntegerField(default=0)),
                ("is_paused_by_plan", models.BooleanField(default=False)),
                ("is_removed", models.BooleanField(default=False)),
                ("deletes_orders", models.BooleanField(default=False)),
            ],
            options={
                "default_related_name": "inboxes",
            },
        ),
        migrations.CreateModel(
            name="ConnectionAttempt",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("client_address", models.TextField(db_index=True)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "team",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="teams.team",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Credential",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("ciphertext", models.TextField()),
                (
                    "team",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="credentials",
                        to="teams.team",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="ScanState",
            fields=[
                (
                    "inbox",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="scan_state",
                        serialize=False,
                        to="inboxes.inbox",
                    ),
                ),
                (
                    "next_scan_at",
                    models.DateTimeField(db_index=True, default=django.utils.timezone.now),
                ),
                ("is_requested", models.BooleanField(default=False)),
                ("failure_count", models.PositiveIntegerField(default=0)),
                ("lease_token", models.UUIDField(null=True)),
                ("lease_expires_at", models.DateTimeField(null=True)),
                ("parser_version", models.PositiveIntegerField(default=0)),
                (
                    "learned_senders",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(), default=list, size=None
                    ),
                ),
            ],
        ),
        migrations.AddField(
            model_name="inbox",
            name="credential_ref",
            field=models.OneToOneField(
                on_delete=django.db.models.deletion.RESTRICT, to="inboxes.credential"
            ),
        ),
        migrations.AddField(
            model_name="inbox",
            name="team",
            field=models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, to="teams.team"),
        ),
        migrations.CreateModel(
            name="Backfill",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("since", models.DateTimeField()),
                ("before", models.DateTimeField(null=True)),
                (
                    "senders",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(), default=list, size=None
                    ),
                ),
                ("cursor", models.TextField(blank=True)),
                (
                    "inbox",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="backfills",
                        to="inboxes.inbox",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="SourceEmail",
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
                ("message_id", models.CharField(max_length=500)),
                ("received_at", models.DateTimeField()),
                ("sender", models.TextField()),
                ("recipient", models.TextField(blank=True)),
                ("subject", models.TextField(blank=True)),
                (
                    "parsed_kind",
                    models.CharField(
                        choices=[
                            ("order", "order"),
                            ("shipping", "shipping"),
                            ("delivery", "delivery"),
                            ("cancel", "cancel"),
                            ("refund", "refund"),
                            ("unknown", "unknown"),
                        ],
                        max_length=20,
                    ),
                ),
                ("parse_result", models.JSONField()),
                ("parser_version", models.PositiveIntegerField()),
                (
                    "read_error",
                    models.CharField(
                        blank=True,
                        choices=[
                            (
                                "too_large",
                                "This email is over 25 MB, which is too large for us to read.",
                            ),
                            (
                                "unavailable",
                                "The mail server didn’t send this email. Rescan to try again.",
                            ),
                        ],
                        max_length=20,
                    ),
                ),
                (
                    "review_state",
                    models.CharField(
                        choices=[
                            ("accepted", "Accepted"),
                            ("held", "Held"),
                            ("dismissed", "Dismissed"),
                        ],
                        default="accepted",
                        max_length=20,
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
                    "team",
                    models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, to="teams.team"),
                ),
            ],
            options={
                "default_related_name": "source_emails",
            },
        ),
        migrations.AddConstraint(
            model_name="inbox",
            constraint=models.UniqueConstraint(
                condition=models.Q(("is_removed", False)),
                fields=("team", "address", "imap_host"),
                name="unique_inbox_address",
            ),
        ),
        migrations.AddIndex(
            model_name="sourceemail",
            index=models.Index(
                condition=models.Q(
                    ("parsed_kind__in", ["order", "shipping", "cancel"]),
                    ("review_state", "accepted"),
                ),
                fields=["team", "sender"],
                name="order_email_sender",
            ),
        ),
        migrations.AddConstraint(
            model_name="sourceemail",
            constraint=models.UniqueConstraint(
                fields=("inbox", "message_id"), name="unique_inbox_message"
            ),
        ),
    ]
