from django.urls import path, re_path

from accounts.views import AccountView, CodeView, SessionView, SignOutView, VerifyView
from api.health import HealthView
from logos.views import LogoView
from pages.views import show_dashboard, show_privacy_policy, show_terms
from sync.views import SyncView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("auth/code", CodeView.as_view()),
    path("auth/verify", VerifyView.as_view()),
    path("auth/session", SessionView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
    path("auth/account", AccountView.as_view()),
    path("sync", SyncView.as_view()),
    path("media/logo", LogoView.as_view(), name="logo"),
    path("privacy", show_privacy_policy, name="privacy"),
    path("terms", show_terms, name="terms"),
    # The dashboard routes in the browser. A path under the API or with an extension is not its.
    re_path(r"^(?!(?:auth|sync|media|health)(?:/|$))[^.]*$", show_dashboard),
]

handler400 = "api.error_responses.respond_bad_request"
handler404 = "api.error_responses.respond_not_found"
handler500 = "api.error_responses.respond_server_error"
