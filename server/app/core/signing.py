import hmac
from dataclasses import dataclass
from datetime import timedelta

from app.core.clock import get_current_time
from app.core.settings import Settings

MEDIA_URL_LIFETIME = timedelta(minutes=15)


def compute_digest(settings: Settings, purpose: str, value: str) -> str:
    """Return a keyed hash of `value` that is valid for `purpose` alone."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256").hex()


def compute_phone_digest(settings: Settings, phone: str) -> str:
    return compute_digest(settings, "phone", phone)


@dataclass(frozen=True)
class MediaUrlSigner:
    settings: Settings
    base_url: str

    def create_url(self, key: str) -> str:
        expires = int((get_current_time() + MEDIA_URL_LIFETIME).timestamp())
        signature = self._compute_signature(key, expires)
        return f"{self.base_url}media/{key}?expires={expires}&signature={signature}"

    def is_valid(self, key: str, expires: int, signature: str) -> bool:
        expected_signature = self._compute_signature(key, expires)
        return (
            hmac.compare_digest(signature.encode(), expected_signature.encode())
            and get_current_time().timestamp() < expires
        )

    def _compute_signature(self, key: str, expires: int) -> str:
        return compute_digest(self.settings, "media-url", f"{key}:{expires}")
