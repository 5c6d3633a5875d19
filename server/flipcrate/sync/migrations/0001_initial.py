import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("teams", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Change",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("model_label", models.CharField(max_length=60)),
                ("row_id", models.UUIDField()),
                ("version", models.BigIntegerField()),
                (
                    "team",
                    models.ForeignKey(
                        db_index=False, on_delete=django.db.models.deletion.CASCADE, to="teams.team"
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["team", "version"], name="sync_change_team_id_e0e3d2_idx")
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("team", "model_label", "row_id"), name="unique_change"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="MutationRecord",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("mutation_id", models.UUIDField()),
                ("error_json", models.TextField(default="null")),
                (
                    "team",
                    models.ForeignKey(
                        db_index=False, on_delete=django.db.models.deletion.CASCADE, to="teams.team"
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(fields=("team", "mutation_id"), name="unique_mutation")
                ],
            },
        ),
    ]
