from django.apps import AppConfig


class AccountsConfig(AppConfig):
    name = "accounts"

    def ready(self) -> None:
        # Importing the module registers its extension with drf-spectacular.
        import accounts.openapi  # noqa: F401
