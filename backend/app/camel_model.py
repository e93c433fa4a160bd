from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class CamelModel(BaseModel):
    """A model whose JSON keys are camelCase, as in the app and in both stores."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)
