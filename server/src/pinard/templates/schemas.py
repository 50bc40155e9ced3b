from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool

from pinard.schemas import RequestModel, ResponseModel, Title, UpdateModel
from pinard.templates.fields import FieldDefinition, FieldKey

MAX_FIELD_COUNT = 100

TemplateIcon = Literal[
    "document-text", "heart", "pulse", "happy", "woman", "time", "medkit", "people"
]


class GoalRuleDefinition(RequestModel):
    goal_id: UUID
    conditions: dict[FieldKey, StrictBool | Title | list[Title]] = Field(default_factory=dict)


class TemplateWrite(RequestModel):
    internship_id: UUID
    title: Title
    icon: TemplateIcon | None = None
    fields: Annotated[list[FieldDefinition], Field(min_length=1, max_length=MAX_FIELD_COUNT)]
    goal_rules: Annotated[list[GoalRuleDefinition], Field(max_length=100)] | None = Field(
        default=None, description="Replaces the rules of the template; null keeps them."
    )
    base_version: int | None = Field(
        default=None, description="The version that was edited; 409 if it is no longer current."
    )


class TemplateUpdate(UpdateModel):
    active: bool | None = None


class TemplateResponse(ResponseModel):
    id: UUID
    internship_id: UUID
    version: int
    is_current: bool
    title: str
    icon: TemplateIcon
    preset_key: str | None
    active: bool
    fields: list[FieldDefinition]
    goal_rules: list[GoalRuleDefinition]
