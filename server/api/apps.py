from django.apps import AppConfig


class ApiConfig(AppConfig):
    name = "api"

    def ready(self) -> None:
        # Importing the module registers its extensions with drf-spectacular.
        import api.openapi  # noqa: F401
