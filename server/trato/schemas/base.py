"""Base classes and field types that every schema shares."""

from datetime import UTC, datetime
from functools import cache
from typing import Annotated, Any, Generic, Self, TypeVar

from pydantic import (
    AfterValidator,
    AliasGenerator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from trato.domain.masking import mask_phone_numbers

ItemT = TypeVar("ItemT")


class InputModel(BaseModel):
    """A model that is parsed from camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


class OutputModel(BaseModel):
    """A model that is built from ORM objects and serialized to camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def from_object(cls, source: object, **values: object) -> Self:
        """Build the model from `values`, and read the other required fields from `source`."""
        for attribute in _list_required_attributes(cls):
            if attribute not in values:
                values[attribute] = getattr(source, attribute)
        return cls.model_validate(values)


@cache
def _list_required_attributes(model: type[BaseModel]) -> list[str]:
    fields = model.model_fields.items()
    return [str(field.validation_alias or name) for name, field in fields if field.is_required()]


class Page(OutputModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class ErrorBody(OutputModel):
    code: str
    message: str
    details: dict[str, Any]


class ErrorResponse(OutputModel):
    error: ErrorBody


def constrain_text(*, max_length: int, min_length: int = 1) -> StringConstraints:
    """Return constraints for trimmed text without NUL, which PostgreSQL cannot store."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


# Applies to all free text that the other party reads.
MASKED = AfterValidator(mask_phone_numbers)

PersonName = Annotated[str, constrain_text(max_length=80), MASKED]
Reason = Annotated[str, constrain_text(max_length=300), MASKED]
Phone = Annotated[str, Field(pattern=r"^\+[1-9][0-9]{7,14}$", description="E.164")]
Price = Annotated[int, Field(strict=True, description="Minor currency units")]
FileUrl = Annotated[
    str,
    Field(
        pattern=r"^/files/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$",
        description="The `url` that POST /files returned",
    ),
]
# The bounds keep date arithmetic and time zone conversion from overflowing.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(3000, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda value: value.astimezone(UTC)),
]
