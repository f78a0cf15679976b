import re
from typing import Annotated, ClassVar, Literal, Self, TypeVar

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    HttpUrl,
    NonNegativeInt,
    PositiveInt,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}


def normalize_database_scheme(url: object) -> str:
    """Accept the postgres:// scheme that many providers issue and SQLAlchemy refuses."""
    return re.sub("^postgres://", "postgresql://", str(url))


def validate_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)"
        )
    return secret


def validate_address_template(template: str) -> str:
    if "@" not in template or not ("{phone}" in template or "{national_number}" in template):
        raise ValueError("must be a mail address that contains {phone} or {national_number}")
    return template


def validate_https(url: HttpUrl) -> HttpUrl:
    if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
        raise ValueError("must use https unless the host is loopback")
    return url


DatabaseUrl = Annotated[PostgresDsn, BeforeValidator(normalize_database_scheme)]
SecureUrl = Annotated[HttpUrl, AfterValidator(validate_https)]


class DatabaseSettings(BaseSettings):
    """All that migrations and CLI commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: DatabaseUrl = Field(repr=False)


class Settings(DatabaseSettings):
    """What the API needs, whichever gateways it is given."""

    # Marks the back office's cookie as Secure. A class variable, so no environment can clear it.
    requires_https: ClassVar[bool] = True

    secret_key: Annotated[SecretStr, AfterValidator(validate_secret_strength)]
    # {phone} is the E.164 number and {national_number} its last ten digits.
    sign_in_address_template: Annotated[str, AfterValidator(validate_address_template)]
    helpline_phone: str = Field(pattern=r"^\+?[0-9]{8,15}$")
    hourly_code_limit_per_phone: PositiveInt = 10
    hourly_code_limit_per_address: PositiveInt = 300
    review_threshold_points: NonNegativeInt = 2_000
    verified_review_threshold_points: NonNegativeInt = 40_000
    mobile_operators: list[str] = Field(default=["Jio", "Airtel", "Vi", "BSNL"], min_length=1)
    voucher_brands: list[str] = Field(default=["Amazon", "Flipkart", "BigBasket"], min_length=1)


class ProductionSettings(Settings):
    """Adds the addresses and credentials of the real gateways and of the job queue."""

    redis_url: RedisDsn = Field(repr=False)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str
    smtp_password: SecretStr
    smtp_sender: str

    s3_endpoint_url: HttpUrl | None = None
    s3_region: str = "ap-south-1"
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr

    payout_url: SecureUrl | None = None
    payout_api_key: SecretStr | None = None
    push_relay_url: SecureUrl | None = None
    push_relay_api_key: SecretStr | None = None

    @model_validator(mode="after")
    def validate_gateway_pairs(self) -> Self:
        if (self.payout_url is None) != (self.payout_api_key is None):
            raise ValueError("PAYOUT_URL and PAYOUT_API_KEY must be set together")
        if (self.push_relay_url is None) != (self.push_relay_api_key is None):
            raise ValueError("PUSH_RELAY_URL and PUSH_RELAY_API_KEY must be set together")
        return self


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each invalid variable."""
    try:
        return settings_class()
    except SettingsError as error:
        raise SystemExit(f"Invalid settings: {error}; a list must be a JSON array") from None
    except ValidationError as error:
        lines = [
            f"{str(detail['loc'][0]).upper()}: {detail['msg']}" if detail["loc"] else detail["msg"]
            for detail in error.errors()
        ]
        raise SystemExit("\n  ".join(["Invalid settings:", *lines])) from None
