"""The development tracking backend. Its answers are rows, so the API and the workers share them."""

from datetime import date

import msgspec
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from dev.models import FakeTracking
from flipcrate.packages.models import Package
from flipcrate.packages.polling import poll_package
from flipcrate.packages.tracking import CarrierEvent, TrackingReport, TrackingUnreachableError
from flipcrate.parsing.results import TrackingStatus
from flipcrate.parsing.tracking_numbers import normalize_tracking_number


class StoredTrackingBackend:
    def track(self, carrier: str, number: str) -> TrackingReport | None:
        if FakeTracking.objects.filter(tracking_number=number, is_unreachable=True).exists():
            raise TrackingUnreachableError(f"number={number} is set to be unreachable")
        return load_report(number)


class TrackingUpdate(msgspec.Struct, rename="camel", forbid_unknown_fields=True):
    status: TrackingStatus | None = None
    eta: date | None = None
    description: str = ""
    location: str = ""
    is_unreachable: bool = False


def load_report(number: str) -> TrackingReport | None:
    tracking = FakeTracking.objects.filter(tracking_number=number, report__isnull=False).first()
    return msgspec.convert(tracking.report, TrackingReport) if tracking else None


def publish_report(
    *, number: str, report: TrackingReport | None, is_unreachable: bool = False
) -> None:
    """Set the answer for `number`, and poll every package that has it."""
    FakeTracking.objects.update_or_create(
        tracking_number=number,
        defaults={"report": msgspec.to_builtins(report), "is_unreachable": is_unreachable},
    )
    for package in Package.objects.filter(tracking_number=number):
        poll_package(package.id)


@csrf_exempt
@require_POST
def publish_posted_update(request: HttpRequest, number: str) -> HttpResponse:
    update = msgspec.json.decode(request.body, type=TrackingUpdate)
    number = normalize_tracking_number(number)
    report = load_report(number)
    if update.status:
        event = CarrierEvent(
            at=timezone.now(),
            status=update.status,
            description=update.description,
            location=update.location,
        )
        events = (*report.events, event) if report else (event,)
        report = TrackingReport(status=update.status, eta=update.eta, events=events)
    publish_report(number=number, report=report, is_unreachable=update.is_unreachable)
    return HttpResponse(status=204)
