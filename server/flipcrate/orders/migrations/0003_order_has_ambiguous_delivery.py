from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("orders", "0002_derived_state")]

    operations = [
        migrations.AddField(
            model_name="order",
            name="has_ambiguous_delivery",
            field=models.BooleanField(default=False),
        ),
    ]
