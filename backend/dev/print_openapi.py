"""Print the OpenAPI document."""

import json

from app.database import create_database_engine
from dev.sandbox import create_sandbox_app


def main() -> None:
    # An engine connects on first use, so this needs no database.
    app = create_sandbox_app(create_database_engine("postgresql://"))
    print(json.dumps(app.openapi(), indent=2))


if __name__ == "__main__":
    main()
