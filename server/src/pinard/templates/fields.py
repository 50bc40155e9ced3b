"""The definition of one field of a template."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from pinard.schemas import Code, RequestModel, Text, Title

MAX_OPTION_COUNT = 100
MAX_COLUMN_COUNT = 20
MAX_NUMBER_MAGNITUDE = 1e12

FieldType = Literal[
    "text", "note", "number", "date", "time", "choice", "multi_choice", "checkbox", "series"
]
ColumnType = Literal["text", "number", "choice", "checkbox"]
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


class FieldProperties(RequestModel):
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


# Every row of a series has these two answers, so that rows stay in order across midnight.
ROW_TIME_FIELDS = (
    FieldProperties(key="date", label="Date", type="date", required=True),
    FieldProperties(key="time", label="Time", type="time", required=True),
)


class ColumnDefinition(FieldProperties):
    """One answer in each row of a series."""

    type: ColumnType
    is_plotted: bool = Field(default=False, description="Plots a number column against time.")

    @model_validator(mode="after")
    def validate_column_key(self) -> Self:
        if any(self.key == field.key for field in ROW_TIME_FIELDS):
            raise PydanticCustomError("reserved_key", "every row already has this key")
        return self


class FieldDefinition(FieldProperties):
    """The answer to a `series` is a list of rows: `date`, `time` and an answer per column key."""

    columns: Annotated[list[ColumnDefinition], Field(max_length=MAX_COLUMN_COUNT)] | None = None

    @model_validator(mode="after")
    def validate_columns(self) -> Self:
        keys = [column.key for column in self.columns or []]
        if self.type == "series" and not keys:
            raise PydanticCustomError("columns_missing", "a series requires columns")
        if self.type != "series" and keys:
            raise PydanticCustomError("unexpected_columns", "only a series has columns")
        if len(set(keys)) < len(keys):
            raise PydanticCustomError("duplicate_key", "column keys must be unique")
        return self
