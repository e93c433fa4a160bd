from typing import TypeVar

from pydantic import BaseModel, ValidationError

from app.errors import StoreUnavailableError

PayloadT = TypeVar("PayloadT", bound=BaseModel)


def parse_store_payload(model: type[PayloadT], content: bytes) -> PayloadT:
    """Parse authentic store JSON. A format change must not invalidate paid purchases."""
    try:
        return model.model_validate_json(content)
    except ValidationError as error:
        fields = [".".join(map(str, item["loc"])) for item in error.errors()]
        raise StoreUnavailableError(f"{model.__name__} has invalid fields: {fields}") from error
