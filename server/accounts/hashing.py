from django.utils.crypto import salted_hmac


def calculate_hmac(purpose: str, value: str) -> str:
    """Keyed by SECRET_KEY, so that a copy of the database cannot be searched for short values."""
    return salted_hmac(f"layerworth.{purpose}", value, algorithm="sha256").hexdigest()
