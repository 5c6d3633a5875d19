from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response

from flipcrate.api.serializers import validate_input
from flipcrate.api.views import TeamRequest, TeamView
from flipcrate.labels.pdfs import MAX_PDF_BYTE_COUNT, check_pdf_size
from flipcrate.labels.purchases import buy_label
from flipcrate.labels.rates import list_quotes, read_quote
from flipcrate.labels.serializers import (
    AttachLabelSerializer,
    BuyLabelSerializer,
    LabelSerializer,
    LabelSharingSerializer,
    RateQuerySerializer,
    RateSerializer,
)
from flipcrate.labels.services import attach_label, read_label_pdf, remove_label, set_label_sharing
from flipcrate.teams.models import ALL_ROLES, MANAGER_ROLES

# An upper bound on an upload's boundaries, part headers and text fields.
MULTIPART_OVERHEAD_BYTE_COUNT = 16 * 1024


class RatesView(TeamView):
    allowed_roles = MANAGER_ROLES

    @extend_schema(request=RateQuerySerializer, responses=RateSerializer(many=True))
    def post(self, request: TeamRequest) -> Response:
        """List the rates for shipping a sale, cheapest first."""
        fields = validate_input(
            RateQuerySerializer, request.data, context={"member": request.member}
        )
        return Response(RateSerializer(list_quotes(**fields), many=True).data)


class BuyLabelView(TeamView):
    allowed_roles = MANAGER_ROLES

    @extend_schema(request=BuyLabelSerializer, responses={201: LabelSerializer})
    def post(self, request: TeamRequest) -> Response:
        """Buy a rate's label. Repeating the request returns the same label."""
        fields = validate_input(BuyLabelSerializer, request.data)
        label = buy_label(team=request.member.team, quote=read_quote(fields["rate_token"]))
        return Response(LabelSerializer(label).data, status=status.HTTP_201_CREATED)


class AttachLabelView(TeamView):
    allowed_roles = MANAGER_ROLES
    parser_classes = (MultiPartParser,)

    @extend_schema(request=AttachLabelSerializer, responses={201: LabelSerializer})
    def post(self, request: TeamRequest) -> Response:
        """Attach a marketplace's prepaid label, a PDF of at most 10 MB."""
        # Refuses an oversized body before `request.data` parses it.
        body_byte_count = int(request.headers.get("Content-Length") or 0)
        check_pdf_size(body_byte_count - MULTIPART_OVERHEAD_BYTE_COUNT)
        fields = validate_input(AttachLabelSerializer, request.data)
        pdf = fields.pop("pdf").read(MAX_PDF_BYTE_COUNT + 1)
        label = attach_label(team=request.member.team, pdf=pdf, **fields)
        return Response(LabelSerializer(label).data, status=status.HTTP_201_CREATED)


class LabelView(TeamView):
    allowed_roles = MANAGER_ROLES

    @extend_schema(responses={204: None})
    def delete(self, request: TeamRequest, label_id: UUID) -> Response:
        """Remove a label with its PDF and its outbound package."""
        remove_label(team=request.member.team, label_id=label_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class LabelSharingView(TeamView):
    allowed_roles = MANAGER_ROLES

    @extend_schema(request=LabelSharingSerializer, responses=LabelSerializer)
    def put(self, request: TeamRequest, label_id: UUID) -> Response:
        """Set whether packers may open a label's PDF."""
        fields = validate_input(LabelSharingSerializer, request.data)
        label = set_label_sharing(team=request.member.team, label_id=label_id, **fields)
        return Response(LabelSerializer(label).data)


class LabelPdfView(TeamView):
    allowed_roles = ALL_ROLES

    @extend_schema(responses={(200, "application/pdf"): OpenApiTypes.BINARY})
    def get(self, request: TeamRequest, label_id: UUID) -> HttpResponse:
        """Download a label. A packer gets only one that is shared with packers."""
        return HttpResponse(
            read_label_pdf(member=request.member, label_id=label_id),
            content_type="application/pdf",
            headers={"Content-Disposition": "attachment"},
        )
