from pathlib import Path

from pydantic import PostgresDsn, SecretStr
from pydantic_settings import SettingsConfigDict
from sqlalchemy import make_url

from app.core.settings import DatabaseUrl, Settings

SERVER_DIRECTORY = Path(__file__).parents[1]


class DevSettings(Settings):
    """A default for every setting, which the environment or the repository's .env overrides."""

    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", extra="ignore")

    requires_https = False

    port: int = 8000
    database_url: DatabaseUrl = PostgresDsn(
        "postgresql://postgres:postgres@localhost:5432/sariya_saathi_dev"
    )
    # Shorter than the production settings accept, so it cannot be deployed by mistake.
    secret_key: SecretStr = SecretStr("development-only")
    sign_in_address_template: str = "{phone}@sms.example"
    helpline_phone: str = "18000000000"
    # Browser tests sign in hundreds of times from one address.
    hourly_code_limit_per_phone: int = 1_000
    hourly_code_limit_per_address: int = 100_000

    def get_media_directory(self) -> Path:
        return SERVER_DIRECTORY / ".media" / str(make_url(str(self.database_url)).database)
