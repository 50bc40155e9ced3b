from pydantic import Field

from pinard.schemas import RequestModel
from pinard.templates.fields import FieldKey


class RedactionCreate(RequestModel):
    field_key: FieldKey
    should_clear_comments: bool = Field(
        default=False,
        description="Masks every review comment whole, not only the words of the answer.",
    )
