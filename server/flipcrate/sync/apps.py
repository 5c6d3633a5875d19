from django.apps import AppConfig, apps
from django.db.models.signals import post_delete
from django.utils.module_loading import autodiscover_modules


class SyncConfig(AppConfig):
    name = "flipcrate.sync"

    def ready(self) -> None:
        from flipcrate.sync.models import TrackedModel, record_deletion

        for model in apps.get_models():
            if issubclass(model, TrackedModel):
                post_delete.connect(record_deletion, sender=model)
        autodiscover_modules("entities")
