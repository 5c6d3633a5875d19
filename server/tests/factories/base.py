import factory

from flipcrate.sync.transactions import lock_team


class SyncedFactory(factory.django.DjangoModelFactory):
    """Creates a SyncedModel row inside `lock_team`."""

    team = factory.SubFactory("tests.factories.teams.TeamFactory")

    class Meta:
        abstract = True
        skip_postgeneration_save = True

    @classmethod
    def _create(cls, model_class, *args, **fields):
        with lock_team(fields["team"].id):
            return super()._create(model_class, *args, **fields)
