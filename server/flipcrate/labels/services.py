from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.exceptions import NotFound

from flipcrate.api.errors import NotAllowedError, RequestError
from flipcrate.labels.models import Label, LabelSource, PendingPurchase
from flipcrate.labels.pdfs import store_pdf, validate_pdf
from flipcrate.packages.services import create_outbound_package, delete_package
from flipcrate.sales.models import Sale
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Member, Role, Team
from flipcrate.teams.plans import check_paid_plan


class LabelExistsError(RequestError):
    def __init__(self) -> None:
        super().__init__("This sale already has a label.", code="label_exists")


def check_label_plan(team: Team) -> None:
    check_paid_plan(team=team, feature_name="shipping labels")


def get_sale(*, team: Team, sale_id: UUID) -> Sale:
    try:
        return team.sales.get(id=sale_id)
    except Sale.DoesNotExist as error:
        raise NotFound("This sale is no longer in your team’s records.") from error


def track_label(label: Label) -> None:
    """Give an unsaved `label` its outbound package. Call this inside `lock_team`."""
    sale = label.sale
    label.package = package = create_outbound_package(
        sale=sale,
        carrier=label.carrier,
        tracking_number=label.tracking_number,
        destination_text=", ".join(filter(None, [sale.buyer_city, sale.buyer_state])),
    )
    label.carrier = package.carrier
    label.tracking_number = package.tracking_number


def attach_label(
    *, team: Team, sale_id: UUID, tracking_number: str, is_shared_with_packers: bool, pdf: bytes
) -> Label:
    """Store a marketplace's prepaid label. A repeated request returns the first one's label."""
    check_label_plan(team)
    validate_pdf(pdf)
    fields = {
        "source": LabelSource.ATTACHED,
        "tracking_number": tracking_number,
        "is_shared_with_packers": is_shared_with_packers,
    }
    label = Label(team=team, **fields)
    with store_pdf(label=label, content=pdf), lock_team(team.id):
        label.sale = get_sale(team=team, sale_id=sale_id)
        sale_labels = team.labels.filter(sale_id=sale_id)
        if same_label := sale_labels.filter(**fields).first():
            return same_label
        if sale_labels.exists():
            raise LabelExistsError
        if PendingPurchase.objects.filter(sale_id=sale_id).exists():
            raise RequestError(
                "A label for this sale is still being bought. Check again in a few minutes.",
                code="conflict",
            )
        track_label(label)
        label.save()
    return label


def set_label_sharing(*, team: Team, label_id: UUID, is_shared_with_packers: bool) -> Label:
    with lock_team(team.id):
        label = get_object_or_404(team.labels, id=label_id)
        label.update_fields(is_shared_with_packers=is_shared_with_packers)
    return label


def remove_label(*, team: Team, label_id: UUID) -> None:
    """Delete a label with its package. Nothing is refunded, so the sale keeps its shipping cost."""
    with lock_team(team.id):
        label = get_object_or_404(team.labels, id=label_id)
        label.delete()
        if label.package:
            delete_package(team=team, package=label.package)


def read_label_pdf(*, member: Member, label_id: UUID) -> bytes:
    label = get_object_or_404(member.team.labels, id=label_id)
    if member.role == Role.PACKER and not label.is_shared_with_packers:
        raise NotAllowedError("Packers can’t open this label. Ask your team to print it.")
    with label.pdf.open() as file:
        return file.read()
