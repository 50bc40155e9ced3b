"""The definition of one field of a template."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from pinard.schemas import Code, RequestModel, Text, Title

MAX_OPTION_COUNT = 100
MAX_NUMBER_MAGNITUDE = 1e12

FieldType = Literal["text", "note", "number", "date", "time", "choice", "multi_choice", "checkbox"]
FieldKey = Annotated[str, Field(pattern=r"^[A-Za-z][A-Za-z0-9_]{0,63}$")]
Bound = Annotated[
    float, Field(ge=-MAX_NUMBER_MAGNITUDE, le=MAX_NUMBER_MAGNITUDE, allow_inf_nan=False)
]

# JavaScript objects inherit these properties, so the app cannot use them as keys of `values`.
RESERVED_KEYS = frozenset(
    {
        "constructor",
        "hasOwnProperty",
        "isPrototypeOf",
        "propertyIsEnumerable",
        "prototype",
        "toLocaleString",
        "toString",
        "valueOf",
    }
)


class FieldDefinition(RequestModel):
    """`key` and the strings in `options` are permanent; `label` and `option_labels` are shown."""

    key: FieldKey
    label: Title
    type: FieldType
    required: bool = False
    options: Annotated[list[Title], Field(max_length=MAX_OPTION_COUNT)] | None = None
    option_labels: dict[Title, Title] | None = None
    min: Bound | None = None
    max: Bound | None = None
    section: Title | None = None
    hint: Annotated[Text, Field(max_length=500)] | None = None
    unit: Code | None = None
    is_integer: bool = False
    allow_future_date: bool = False
    show_in_list: bool = False

    @model_validator(mode="after")
    def validate_properties(self) -> Self:
        options = self.options or []
        if self.key in RESERVED_KEYS:
            raise PydanticCustomError("reserved_key", "key is a reserved word")
        if self.type in ("choice", "multi_choice") and not options:
            raise PydanticCustomError("options_missing", "a choice field requires options")
        if len(set(options)) < len(options):
            raise PydanticCustomError("duplicate_option", "options must be unique")
        if not set(self.option_labels or {}) <= set(options):
            raise PydanticCustomError("unknown_option", "option_labels names an unknown option")
        if self.min is not None and self.max is not None and self.min > self.max:
            raise PydanticCustomError("min_above_max", "min must not exceed max")
        return self
