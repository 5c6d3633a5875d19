from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from flipcrate.api.serializers import get_output_serializer, validate_input
from flipcrate.api.views import TeamRequest, TeamView
from flipcrate.sync.mutations import Mutation
from flipcrate.sync.protocol import (
    PageSerializer,
    PullQuerySerializer,
    PushResultSerializer,
    PushSerializer,
)
from flipcrate.sync.pull import pull_page
from flipcrate.sync.push import push_mutations
from flipcrate.teams.models import ALL_ROLES


class SyncView(TeamView):
    allowed_roles = ALL_ROLES

    @extend_schema(parameters=[PullQuerySerializer], responses=PageSerializer)
    def get(self, request: TeamRequest) -> Response:
        """Pull one page of the rows changed since a cursor."""
        query = validate_input(PullQuerySerializer, request.query_params)
        page = pull_page(member=request.member, cursor=query["since"])
        return Response(get_output_serializer(PageSerializer).to_representation(page))

    @extend_schema(request=PushSerializer, responses=PushResultSerializer)
    def post(self, request: TeamRequest) -> Response:
        """Push queued edits."""
        body = validate_input(PushSerializer, request.data)
        mutations = [Mutation(**fields) for fields in body["mutations"]]
        results = push_mutations(member=request.member, mutations=mutations)
        return Response(PushResultSerializer({"results": results}).data)
