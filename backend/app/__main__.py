"""Production entry point: `python -m app`."""

from pathlib import Path

import httpx
from google.oauth2.service_account import Credentials

from app.database import create_database_engine
from app.main import create_app
from app.server import run_server
from app.settings import ProductionSettings, load_settings
from app.stores.apple.verifier import AppStoreVerifier
from app.stores.google.verifier import GooglePlayVerifier
from app.stores.interfaces import StoreVerifiers


def load_credentials(key_path: Path) -> Credentials:
    try:
        credentials: Credentials = Credentials.from_service_account_file(key_path)
    except (OSError, ValueError) as error:
        raise SystemExit(
            f"GOOGLE_SERVICE_ACCOUNT_FILE: {key_path} is not a readable service account JSON key"
        ) from error
    return credentials


def main() -> None:
    settings = load_settings(ProductionSettings)
    credentials = load_credentials(settings.google_service_account_file)
    with httpx.Client() as client:
        verifiers = StoreVerifiers(
            apple=AppStoreVerifier(settings.apple_app_id),
            google=GooglePlayVerifier(
                client, credentials, settings.google_push_audience, settings.google_push_email
            ),
        )
        app = create_app(create_database_engine(str(settings.database_url)), verifiers)
        run_server(app, settings.api_host, settings.api_port)


if __name__ == "__main__":
    main()
