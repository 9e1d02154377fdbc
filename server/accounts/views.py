from django.contrib.auth import login, logout
from django.db import transaction
from django.middleware.csrf import get_token
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.authentication import SessionAuthentication
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_account, lock_account
from accounts.code_email_texts import DEFAULT_LANGUAGE
from accounts.models import DeviceToken
from accounts.rate_limits import get_client_network
from accounts.serializers import (
    AccountSerializer,
    CodeRequestSerializer,
    CredentialsSerializer,
    SessionSerializer,
    SignOutRequestSerializer,
    TokenGrantSerializer,
)
from accounts.sign_in_codes import redeem_code, send_code
from accounts.tokens import issue_token
from api.serializers import describe_errors
from api.views import ApiView, PublicApiView


class CodeView(PublicApiView):
    @extend_schema(
        operation_id="sendCode",
        request=CodeRequestSerializer,
        responses={204: None, **describe_errors(400, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """E-mails a sign-in code. The reply is the same whether or not the account exists."""
        values = CodeRequestSerializer.parse(request.data)
        language = values.get("language", DEFAULT_LANGUAGE)
        send_code(values["email"], language, get_client_network(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyView(PublicApiView):
    @extend_schema(
        operation_id="verifyCode",
        request=CredentialsSerializer,
        responses={200: TokenGrantSerializer, **describe_errors(400, 429)},
    )
    def post(self, request: Request) -> Response:
        """Exchanges a code for a device's token. The first sign-in creates the account."""
        account = redeem_code(**CredentialsSerializer.parse(request.data))
        grant = {"token": issue_token(account), "account": account}
        return Response(TokenGrantSerializer(grant).data)


class SessionView(ApiView):
    authentication_classes = (SessionAuthentication,)
    permission_classes = ()

    @extend_schema(operation_id="getSession", responses=SessionSerializer)
    def get(self, request: Request) -> Response:
        """Returns the browser's account, and sets the `csrftoken` cookie."""
        get_token(request)
        account = request.user if request.user.is_authenticated else None
        return Response(SessionSerializer({"account": account}).data)

    @extend_schema(
        operation_id="createSession",
        request=CredentialsSerializer,
        responses={200: SessionSerializer, **describe_errors(400, 403, 429)},
    )
    def post(self, request: Request) -> Response:
        """Exchanges a code for a session cookie. Needs the `X-CSRFToken` header."""
        # DRF checks CSRF only once signed in, which would let another site choose the account.
        SessionAuthentication().enforce_csrf(request)
        account = redeem_code(**CredentialsSerializer.parse(request.data))
        login(request._request, account)
        return Response(SessionSerializer({"account": account}).data)


class SignOutView(ApiView):
    @extend_schema(
        operation_id="signOut",
        request=SignOutRequestSerializer,
        responses={204: None, **describe_errors(400, 401, 403)},
    )
    def post(self, request: Request) -> Response:
        """Ends the token or session that made the request, or all of the account's."""
        if SignOutRequestSerializer.parse(request.data)["everywhere"]:
            with transaction.atomic():
                account = lock_account(get_account(request))
                account.device_tokens.all().delete()
                # Django ends every session when the password changes, and this one is random.
                account.set_unusable_password()
                account.save(update_fields=["password"])
        elif isinstance(request.auth, DeviceToken):
            request.auth.delete()
        logout(request._request)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(ApiView):
    @extend_schema(
        operation_id="getAccount", responses={200: AccountSerializer, **describe_errors(401)}
    )
    def get(self, request: Request) -> Response:
        """Returns the signed-in account."""
        return Response(AccountSerializer(get_account(request)).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None, **describe_errors(401, 403)})
    def delete(self, request: Request) -> Response:
        """Deletes the account with its records, logo and tokens. Devices keep their own copies."""
        with transaction.atomic():
            lock_account(get_account(request)).delete()
        logout(request._request)
        return Response(status=status.HTTP_204_NO_CONTENT)
