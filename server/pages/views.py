from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe

from accounts.sign_in_codes import CODE_LIFETIME_MINUTES
from accounts.tokens import TOKEN_IDLE_LIFETIME
from logos.storage import UNUSED_LOGO_LIFETIME


def render_page(request: HttpRequest, page_name: str, status: int = 200) -> HttpResponse:
    """The pages quote the values that the code enforces, so that the two cannot differ."""
    context = {
        "page_name": page_name,
        "operator_name": settings.OPERATOR_NAME,
        "operator_email": settings.OPERATOR_EMAIL,
        "code_minutes": CODE_LIFETIME_MINUTES,
        "token_days": TOKEN_IDLE_LIFETIME.days,
        "session_days": settings.SESSION_COOKIE_AGE // settings.SECONDS_PER_DAY,
        "unused_logo_days": UNUSED_LOGO_LIFETIME.days,
    }
    return render(request, f"pages/{page_name}.html", context, status=status)


@require_safe
def show_privacy_policy(request: HttpRequest) -> HttpResponse:
    return render_page(request, "privacy")


@require_safe
def show_terms(request: HttpRequest) -> HttpResponse:
    return render_page(request, "terms")


@require_safe
@cache_control(no_cache=True)
def show_dashboard(request: HttpRequest) -> HttpResponse:
    index_path = settings.DASHBOARD_DIRECTORY / "index.html"
    if not index_path.is_file():
        return render_page(request, "dashboard_missing", status=404)
    return HttpResponse(index_path.read_bytes())
