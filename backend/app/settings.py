from typing import TypeVar

from pydantic import Field, FilePath, PositiveInt, PostgresDsn, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class ServerSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: PostgresDsn
    api_port: int = Field(default=8000, ge=1, le=65535)


class ProductionSettings(ServerSettings):
    api_host: str = "127.0.0.1"
    apple_app_id: PositiveInt
    google_service_account_file: FilePath
    google_push_audience: str
    google_push_email: str


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"Environment variable {str(item['loc'][0]).upper()}: {item['msg']}"
            for item in error.errors()
        ]
        raise SystemExit("\n".join([*lines, "See Settings in docs/server.md."])) from error
