from pydantic import PostgresDsn, field_validator

from app.settings import ServerSettings


class DevSettings(ServerSettings):
    database_url: PostgresDsn = PostgresDsn(
        "postgresql://postgres:postgres@localhost:5432/brushwood_dev"
    )

    @field_validator("database_url")
    @classmethod
    def require_database_name(cls, database_url: PostgresDsn) -> PostgresDsn:
        if database_url.path in {None, "", "/"}:
            raise ValueError("the URL must end with a database name, such as /brushwood_dev")
        return database_url
