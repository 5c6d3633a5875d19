from flipcrate.labels.models import Label
from flipcrate.labels.serializers import LabelSerializer, PackerLabelSerializer
from flipcrate.sync.registry import Access, Entity, grant_managers, register_entity
from flipcrate.teams.models import Role


@register_entity
class LabelEntity(Entity[Label]):
    name = "labels"
    model = Label
    access = {**grant_managers(LabelSerializer), Role.PACKER: Access(PackerLabelSerializer)}
