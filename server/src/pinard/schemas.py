"""Types that the request and response schemas of every domain share."""

import unicodedata
from datetime import date
from typing import Annotated, Any, Generic, Literal, TypeVar

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)

MAX_BATCH_SIZE = 100

Language = Literal["en", "tr"]
Role = Literal["student", "consultant", "head"]


def normalize_email(email: str) -> str:
    if not email.isascii():
        raise ValueError("the address must contain ASCII characters only")
    return email.lower()


def normalize_line(text: str) -> str:
    """Compose Unicode characters and collapse white space."""
    return " ".join(unicodedata.normalize("NFC", text).split())


Email = Annotated[EmailStr, AfterValidator(normalize_email)]
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Title = Annotated[Text, Field(min_length=1, max_length=200), AfterValidator(normalize_line)]
Code = Annotated[Text, Field(min_length=1, max_length=40), AfterValidator(normalize_line)]
Reason = Annotated[Text, Field(min_length=5, max_length=500)]
CalendarDate = Annotated[date, Field(ge=date(1990, 1, 1), le=date(2200, 1, 1))]
GraduationYear = Annotated[int, Field(ge=1990, le=2200)]
Revision = Annotated[int, Field(ge=1, le=1_000_000)]


class RequestModel(BaseModel):
    # A length limit also makes Pydantic refuse unpaired surrogates, which UTF-8 cannot encode.
    model_config = ConfigDict(extra="forbid", str_max_length=100_000)


class UpdateModel(RequestModel):
    """A PATCH body. An omitted or null property is unchanged."""

    def get_changes(self, *nullable_names: str) -> dict[str, Any]:
        """Return the properties to write. Null clears a property in `nullable_names`."""
        return {
            name: value
            for name, value in self.model_dump(exclude_unset=True).items()
            if value is not None or name in nullable_names
        }


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


Item = TypeVar("Item")


class Page(ResponseModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None
