import uuid

from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="FakeGrant",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("address", models.CharField(db_index=True, max_length=254)),
                ("scope", models.TextField()),
                ("parameters", models.JSONField()),
                ("claim_overrides", models.JSONField(default=dict)),
                ("is_code_used", models.BooleanField(default=False)),
                ("access_token_version", models.PositiveIntegerField(default=0)),
            ],
        ),
        migrations.CreateModel(
            name="FakeMessage",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("address", models.CharField(db_index=True, max_length=254)),
                ("message_id", models.CharField(max_length=500)),
                ("received_at", models.DateTimeField()),
                ("raw_message", models.BinaryField()),
                ("is_junk", models.BooleanField(default=False)),
            ],
        ),
        migrations.CreateModel(
            name="FakeTracking",
            fields=[
                (
                    "tracking_number",
                    models.CharField(max_length=60, primary_key=True, serialize=False),
                ),
                ("report", models.JSONField(null=True)),
                ("is_unreachable", models.BooleanField(default=False)),
            ],
        ),
        migrations.CreateModel(
            name="MailboxFault",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("address", models.CharField(max_length=254, unique=True)),
                (
                    "kind",
                    models.CharField(
                        blank=True,
                        choices=[("refused", "Refused"), ("unreachable", "Unreachable")],
                        max_length=20,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="SentEmail",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("recipient", models.EmailField(max_length=254)),
                ("subject", models.TextField()),
                ("body", models.TextField()),
            ],
        ),
    ]
