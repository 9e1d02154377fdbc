from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from accounts.models import Account, DeviceToken
from accounts.tokens import find_valid_token, record_token_use


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[Account, DeviceToken]:
        device_token = find_valid_token(key)
        if device_token is None:
            raise AuthenticationFailed("The token is unknown, expired or revoked.")
        record_token_use(device_token)
        return device_token.account, device_token


def get_account(request: Request) -> Account:
    if not isinstance(request.user, Account):
        raise NotAuthenticated
    return request.user


def lock_account(account: Account) -> Account:
    """Returns the current row, locked until the transaction ends, so that writes run one by one."""
    locked_account = Account.objects.select_for_update().filter(pk=account.pk).first()
    if locked_account is None:
        raise AuthenticationFailed("The account has been deleted.")
    return locked_account
