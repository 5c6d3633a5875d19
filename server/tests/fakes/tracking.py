"""A tracking backend that serves canned timelines."""

from datetime import timedelta

from django.utils import timezone

from flipcrate.packages.tracking import CarrierEvent, TrackingReport, TrackingUnreachableError
from flipcrate.parsing.results import TrackingStatus

# Hours since the label, status, description, location.
JOURNEY = [
    (0, TrackingStatus.PENDING, "Label created", "Indianapolis, IN"),
    (7.2, TrackingStatus.IN_TRANSIT, "Picked up", "Indianapolis, IN"),
    (36.8, TrackingStatus.IN_TRANSIT, "Left facility", "Dayton, OH"),
    (42.5, TrackingStatus.IN_TRANSIT, "Arrived at facility", "Columbus, OH"),
    (46.9, TrackingStatus.OUT_FOR_DELIVERY, "Out for delivery", "Columbus, OH"),
]
TIMELINES = {
    TrackingStatus.PENDING: JOURNEY[:1],
    TrackingStatus.IN_TRANSIT: JOURNEY[:2],
    TrackingStatus.OUT_FOR_DELIVERY: JOURNEY,
    TrackingStatus.DELIVERED: [
        *JOURNEY,
        (52.3, TrackingStatus.DELIVERED, "Left at front door", "Columbus, OH"),
    ],
    TrackingStatus.EXCEPTION: [
        *JOURNEY,
        (52.3, TrackingStatus.EXCEPTION, "Missed you: signature required", "Columbus, OH"),
    ],
}


def build_report(status, *, last_event_at=None, eta=None):
    """Return the canned timeline that reaches `status` at `last_event_at`, by default now."""
    timeline = TIMELINES[status]
    started_at = (last_event_at or timezone.now()) - timedelta(hours=timeline[-1][0])
    events = tuple(
        CarrierEvent(
            at=started_at + timedelta(hours=hours),
            status=event_status,
            description=description,
            location=location,
        )
        for hours, event_status, description, location in timeline
    )
    return TrackingReport(status=TrackingStatus(status), eta=eta, events=events)


class FakeTrackingBackend:
    """Tests replace the class attributes, since each poll creates its own instance."""

    reports_by_number = {}
    is_unreachable = False

    def track(self, carrier, number):
        if self.is_unreachable:
            raise TrackingUnreachableError(f"No answer for number={number}")
        return self.reports_by_number.get(number)
