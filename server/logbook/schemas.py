from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class ErrorResponse(ApiModel):
    code: str = Field(description="Stable identifier of the cause, such as `invalid_request`.")
    message: str = Field(description="The cause in technical English.")
