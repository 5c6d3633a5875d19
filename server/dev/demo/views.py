from django.http import HttpRequest, HttpResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from dev.demo.seed import seed_demo_team


@csrf_exempt
@require_POST
def create_demo_team(request: HttpRequest) -> HttpResponse:
    """Seed the demo team on demand, since most end-to-end tests do not need it."""
    seed_demo_team()
    return HttpResponse(status=204)
